import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {HeroCard} from '@components/molecules/HeroCard';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {filterLines, sumSubtotals} from '@domain/history/breakdown';
import type {TransactionDetail} from '@domain/history/history';
import type {ContainerSummary} from '@domain/ledger/container';
import type {LineDirection} from '@domain/ledger/transaction';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING} from '@theme';

import {getContainerFields, getHeadline, getHeadlineAmount} from '../mappers';

function FieldRow({label, children}: {label: string; children: ReactNode}) {
  return (
    <View accessible style={styles.field}>
      <AppText color="textSecondary">{label}</AppText>
      {children}
    </View>
  );
}

interface TransactionSummaryProps {
  transaction: TransactionDetail;
  containers: ContainerSummary[];
}

export function TransactionSummary({transaction, containers}: TransactionSummaryProps) {
  const {t} = useTranslation();
  const {formatFullDateTime} = useFormatter();
  const isRecount = transaction.type === 'recount';

  function renderTotal(label: string, direction: LineDirection) {
    return (
      <FieldRow label={label}>
        <Amount
          amountMinor={sumSubtotals(filterLines(transaction.lines, direction))}
          currencyCode={transaction.currencyCode}
          maxWidthFraction={0.75}
        />
      </FieldRow>
    );
  }

  return (
    <>
      <HeroCard label={getHeadline(transaction, t)}>
        <Amount
          {...getHeadlineAmount(transaction, containers)}
          size={40}
          color={transaction.undone ? 'onPrimarySecondary' : 'onPrimary'}
          isStruckThrough={transaction.undone}
        />
        <AppText variant="caption" color="onPrimarySecondary">
          {formatFullDateTime(transaction.occurredAt)}
        </AppText>
      </HeroCard>
      {transaction.undoneAt !== null && (
        <Notice
          tone="warning"
          icon="undo-variant"
          title={t('history.undone')}
          message={formatFullDateTime(transaction.undoneAt)}
        />
      )}
      <ListCard>
        {getContainerFields(transaction, containers, t).map(({label, name}) => (
          <FieldRow key={label} label={label}>
            <AppText weight="semibold" style={styles.name}>
              {name}
            </AppText>
          </FieldRow>
        ))}
        {isRecount && renderTotal(t('history.detail.countedTotal'), 'sourceToTarget')}
        {isRecount && renderTotal(t('history.detail.recordedTotal'), 'targetToSource')}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingVertical: 14,
  },
  name: {flexShrink: 1},
});
