import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {listTransferTargets} from '@domain/count/countRecords';
import {createStylesHook, MAX_FONT_SCALE, SIZES} from '@theme';

import {useCountContext, useDraftSelector} from '../CountContext';
import {SourceSheet, TargetSheet} from './ContainerSheets';

interface EndpointButtonProps {
  label: string;
  name: string | undefined;
  disabled?: boolean;
  onPress(): void;
}

function EndpointButton({label, name, disabled, onPress}: EndpointButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const value = name ?? t('count.picker.choose');
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      disabled={disabled}
      style={styles.endpoint}
      onPress={onPress}>
      <View style={styles.endpointLabel}>
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </View>
      <AppText
        variant="callout"
        weight="semibold"
        color={name === undefined ? 'link' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {value}
      </AppText>
    </Touchable>
  );
}

/** The header's title: the counted container, or both containers of a transfer. */
export function ContainerPickers() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {records, containers} = useCountContext();
  const isTransfer = useDraftSelector(draft => draft.type === 'transfer');
  const hasTargets = useDraftSelector(draft => listTransferTargets(draft, containers).length > 0);
  const [openSheet, setOpenSheet] = useState<'source' | 'target' | null>(null);
  const {name} = records.container;

  function showSheet(sheet: 'source' | 'target') {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  return (
    <View style={styles.row}>
      {isTransfer ? (
        <>
          <EndpointButton
            label={t('count.picker.from')}
            name={name}
            onPress={() => showSheet('source')}
          />
          <Icon name="arrow-right" size={18} color="textSecondary" />
          <EndpointButton
            label={t('count.picker.to')}
            name={records.targetContainer?.name}
            disabled={!hasTargets}
            onPress={() => showSheet('target')}
          />
        </>
      ) : (
        <Touchable
          aria-label={`${t('count.picker.container')}: ${name}`}
          style={styles.title}
          onPress={() => showSheet('source')}>
          <AppText variant="title" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-down" color="textSecondary" />
        </Touchable>
      )}
      {openSheet === 'source' && <SourceSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'target' && <TargetSheet onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 4},
  title: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: {flexShrink: 1},
  endpoint: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 3,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  endpointLabel: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
}));
