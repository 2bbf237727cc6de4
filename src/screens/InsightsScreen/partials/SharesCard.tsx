import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '@components/atoms/TextButton';
import {useFormatter} from '@i18n/FormatterContext';

import {ChartCard} from './ChartCard';
import {ChartContent} from './ChartContent';
import type {ChartProps} from './chartProps';
import {SharesChart} from './SharesChart';
import {SharesSheet} from './SharesSheet';

export function SharesCard(props: ChartProps) {
  const {t} = useTranslation();
  const {areAmountsHidden} = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = props.insights.containerShares.length === 0;

  return (
    <ChartCard
      title={t('insights.shares.title')}
      accessory={
        !isEmpty &&
        !areAmountsHidden && (
          <TextButton
            isInline
            label={t('insights.shares.showAll')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }>
      <ChartContent
        isEmpty={isEmpty}
        emptyIcon="chart-donut"
        emptyMessage={t('insights.shares.empty')}>
        <SharesChart {...props} />
      </ChartContent>
      {isSheetOpen && (
        <SharesSheet insights={props.insights} onClose={() => setIsSheetOpen(false)} />
      )}
    </ChartCard>
  );
}
