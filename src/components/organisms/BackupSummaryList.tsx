import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BackupSummary} from '@domain/backup/backup';
import {useFormatter} from '@i18n/FormatterContext';
import {useIsLargeText} from '@theme';

import {AppText} from '../atoms/AppText';
import {ListCard} from '../molecules/ListCard';
import {ListRow} from '../molecules/ListRow';
import {Section} from '../molecules/Section';

const ROWS = [
  {field: 'containerCount', icon: 'safe', tint: 'indigo'},
  {field: 'transactionCount', icon: 'history', tint: 'teal'},
  {field: 'customDenominationCount', icon: 'cash-multiple', tint: 'amber'},
] as const;

/** These are numbers of records, not of cash, so "Hide amounts" does not mask them. */
export function BackupSummaryList({summary}: {summary: BackupSummary}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Section title={t('backup.summary.title')}>
      <ListCard>
        {ROWS.map(({field, icon, tint}) => {
          const title = t(`backup.summary.${field}`);
          const value = formatNumber(summary[field]);
          return (
            <View key={field} accessible role="group" aria-label={`${title}, ${value}`}>
              <ListRow
                icon={icon}
                tint={tint}
                title={title}
                value={isLargeText ? value : undefined}
                accessory={!isLargeText && <AppText weight="bold">{value}</AppText>}
              />
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
}
