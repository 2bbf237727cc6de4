import {useTranslation} from 'react-i18next';

import type {ContainerSummary} from '@domain/ledger/container';
import {useFormatter} from '@i18n/FormatterContext';

/** Null without a goal, and while amounts are hidden, because progress reveals the total. */
export function useGoalProgress({goalMinor, totalMinor, currencyCode}: ContainerSummary) {
  const {t} = useTranslation();
  const {areAmountsHidden, formatAmount, formatPercent} = useFormatter();
  if (goalMinor === null || areAmountsHidden) {
    return null;
  }

  // Rounds down, so that 100% means that the goal is reached.
  const fraction = Math.floor((totalMinor * 100) / goalMinor) / 100;
  const label = t(fraction < 1 ? 'containers.goalProgress' : 'containers.goalReached', {
    percent: formatPercent(fraction),
    goal: formatAmount(goalMinor, currencyCode, {isCompact: true}),
  });
  return {fraction, label};
}
