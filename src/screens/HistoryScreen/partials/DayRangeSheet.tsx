import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '@components/atoms/Button';
import {DividedList} from '@components/molecules/DividedList';
import {ListRow} from '@components/molecules/ListRow';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {DateTimePrompt} from '@components/organisms/DateTimePrompt';
import type {DayRange} from '@domain/history/period';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING} from '@theme';

const FIELDS = [
  {name: 'firstDay', icon: 'calendar-start-outline'},
  {name: 'lastDay', icon: 'calendar-end-outline'},
] as const;

interface DayRangeSheetProps {
  initialRange: DayRange;
  onSelect(range: DayRange): void;
  onClose(): void;
}

/** Moves the other end too when the range would otherwise end before it starts. */
function updateRange(range: DayRange, fieldName: keyof DayRange, day: Date): DayRange {
  return fieldName === 'firstDay'
    ? {firstDay: day, lastDay: max([day, range.lastDay])}
    : {firstDay: min([day, range.firstDay]), lastDay: day};
}

export function DayRangeSheet({initialRange, onSelect, onClose}: DayRangeSheetProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const [range, setRange] = useState(initialRange);
  const [editedFieldName, setEditedFieldName] = useState<keyof DayRange | null>(null);

  if (editedFieldName !== null) {
    return (
      <DateTimePrompt
        title={t(`history.customRange.${editedFieldName}`)}
        options={{mode: 'date', value: range[editedFieldName]}}
        onSelect={day => setRange(updateRange(range, editedFieldName, day))}
        onClose={() => setEditedFieldName(null)}
      />
    );
  }
  return (
    <BottomSheet title={t('history.customRange.title')} onClose={onClose}>
      <DividedList>
        {FIELDS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`history.customRange.${name}`)}
            value={formatDate(range[name], 'PP')}
            onPress={() => setEditedFieldName(name)}
          />
        ))}
      </DividedList>
      <Button
        label={t('history.customRange.apply')}
        style={styles.button}
        onPress={() => {
          onClose();
          onSelect(range);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.gap},
});
