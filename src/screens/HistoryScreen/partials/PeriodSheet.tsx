import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Divider} from '@components/atoms/Divider';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {getDayRange, type Period, PERIOD_PRESETS, type PeriodPreset} from '@domain/history/period';
import {useFormatter} from '@i18n/FormatterContext';

import {describePeriod} from '../mappers';
import {useStartOfToday} from '../useStartOfToday';
import {DayRangeSheet} from './DayRangeSheet';

interface PeriodSheetProps {
  period: Period | null;
  onSelect(period: Period | null): void;
  onClose(): void;
}

export function PeriodSheet({period, onSelect, onClose}: PeriodSheetProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useStartOfToday();
  const [isEditingRange, setIsEditingRange] = useState(false);

  if (isEditingRange) {
    const initialRange = getDayRange(period ?? 'last7Days', today);
    return <DayRangeSheet initialRange={initialRange} onSelect={onSelect} onClose={onClose} />;
  }

  const isCustomRange = period !== null && typeof period === 'object';
  return (
    <OptionSheet<PeriodPreset | null>
      title={t('history.filters.period.title')}
      options={[
        {value: null, title: t('history.filters.period.all')},
        ...PERIOD_PRESETS.map(value => ({value, title: t(`history.periods.${value}`)})),
      ]}
      selectedValue={isCustomRange ? undefined : period}
      onSelect={onSelect}
      onClose={onClose}>
      <Divider />
      <ListRow
        title={t('history.customRange.title')}
        subtitle={isCustomRange ? describePeriod(period, formatter, t) : undefined}
        subtitleColor="link"
        onPress={() => setIsEditingRange(true)}
      />
    </OptionSheet>
  );
}
