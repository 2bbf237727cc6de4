import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/atoms/AppText';
import {TextButton} from '@components/atoms/TextButton';
import {SPACING} from '@theme';

import {useCountContext, useDraftSelector, useEditDraft} from '../CountContext';

export function RecountInstructions() {
  const {t} = useTranslation();
  const editDraft = useEditDraft();
  const otherBaseline = useDraftSelector(draft =>
    draft.recountBaseline === 'zero' ? 'recorded' : 'zero',
  );
  return (
    <View style={styles.row}>
      <AppText variant="label" weight="regular" color="textSecondary">
        {t('count.recount.instructions')}
      </AppText>
      <TextButton
        isInline
        label={t(`count.recount.startFrom.${otherBaseline}`)}
        style={styles.button}
        onPress={() => editDraft(draft => ({...draft, recountBaseline: otherBaseline}))}
      />
    </View>
  );
}

export function ExchangeInstructions() {
  const {t} = useTranslation();
  const {records} = useCountContext();
  return (
    <View style={styles.row}>
      <AppText variant="label" weight="regular" color="textSecondary">
        {t('count.exchange.instructions', {name: records.container.name})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    rowGap: 6,
    paddingHorizontal: 6,
    paddingTop: 6,
    paddingBottom: 2,
  },
  button: {flexShrink: 1},
});
