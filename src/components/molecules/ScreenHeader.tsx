import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../atoms/AppText';
import {IconButton} from '../atoms/IconButton';

export interface ScreenHeaderProps {
  /** Text becomes the heading. An element, such as a picker, takes the heading's place. */
  title: ReactNode;
  /** `cancel` is for a screen that collects input. */
  backKind?: 'back' | 'cancel';
  onBack(): void;
  actions?: ReactNode;
}

export function ScreenHeader({title, backKind = 'back', onBack, actions}: ScreenHeaderProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backKind === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${backKind}`)}
        onPress={() => onBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" numberOfLines={2} style={styles.heading}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  title: {flex: 1},
  heading: {marginVertical: 6},
});
