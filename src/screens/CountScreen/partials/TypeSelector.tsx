import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SegmentedControl} from '@components/atoms/SegmentedControl';
import {MOVEMENT_TYPES, type MovementType} from '@domain/count/draft';
import {setType} from '@domain/count/draftEdits';
import {SPACING} from '@theme';

import {useEditDraft} from '../CountContext';

export function TypeSelector({type, onChange}: {type: MovementType; onChange(): void}) {
  const {t} = useTranslation();
  const editDraft = useEditDraft();
  return (
    <View style={styles.selector}>
      <SegmentedControl
        label={t('count.operation')}
        options={MOVEMENT_TYPES.map(value => ({value, label: t(`containers.actions.${value}`)}))}
        value={type}
        onChange={nextType => {
          editDraft(draft => setType(draft, nextType));
          onChange();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {paddingHorizontal: SPACING.gutter, paddingBottom: 6},
});
