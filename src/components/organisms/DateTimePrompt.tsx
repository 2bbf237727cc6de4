import {type ComponentType, useContext, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DateTimePickerOptions, InlineDateTimePickerProps} from '@platform/DateTimePicker';
import {usePlatform} from '@platform/PlatformContext';
import {SPACING, ThemeContext, useColors} from '@theme';

import {Button} from '../atoms/Button';
import {useIsAppLocked} from '../LockContext';
import {BottomSheet} from './BottomSheet';

interface DateTimePromptProps {
  title: string;
  options: DateTimePickerOptions;
  onSelect(date: Date): void;
  /** Called on dismissal, and before `onSelect`. */
  onClose(): void;
}

function SystemDialog({
  openDialog,
  options,
  onSelect,
  onClose,
}: DateTimePromptProps & {openDialog(options: DateTimePickerOptions): Promise<Date | null>}) {
  const isLocked = useIsAppLocked();
  // The system's dialog stays above the lock screen, where it must change nothing.
  const handleResult = useEffectEvent((date: Date | null) => {
    onClose();
    if (date !== null && !isLocked) {
      onSelect(date);
    }
  });
  const showDialog = useEffectEvent(() => openDialog(options));

  useEffect(() => {
    void showDialog().then(date => handleResult(date));
  }, []);

  return null;
}

function PickerSheet({
  InlinePicker,
  title,
  options,
  onSelect,
  onClose,
}: DateTimePromptProps & {InlinePicker: ComponentType<InlineDateTimePickerProps>}) {
  const {t, i18n} = useTranslation();
  const colorScheme = useContext(ThemeContext);
  const colors = useColors();
  const [value, setValue] = useState(options.value);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        <InlinePicker
          {...options}
          accessibilityLabel={title}
          accentColor={colors.link}
          colorScheme={colorScheme}
          languageTag={i18n.language}
          value={value}
          onChange={setValue}
        />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          onClose();
          onSelect(value);
        }}
      />
    </BottomSheet>
  );
}

/** Asks for a date with the platform's own picker. It is open while it is mounted. */
export function DateTimePrompt(props: DateTimePromptProps) {
  const {dateTimePicker} = usePlatform();
  if (dateTimePicker.presentation === 'dialog') {
    return <SystemDialog openDialog={options => dateTimePicker.openDialog(options)} {...props} />;
  }
  return <PickerSheet InlinePicker={dateTimePicker.InlinePicker} {...props} />;
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center', marginBottom: SPACING.gap},
});
