import type {Draft, DraftSide, MovementType} from '@domain/count/draft';
import {getDraftTotals, sumValueMinor} from '@domain/count/draftTotals';
import type {SaveBlocker} from '@domain/count/saveBlocker';
import {getHeldTotalMinor} from '@domain/ledger/container';
import {getRecountOutcome} from '@domain/ledger/transaction';
import type {ColorName} from '@theme';

import type {TextContext} from './mappers';

export interface FooterSummary {
  label: string;
  /** Replaces `label` beside the keyboard's buttons. */
  shortLabel: string;
  labelColor: ColorName;
  amountMinor: number;
  caption: string;
  isCaptionWarning: boolean;
}

interface SummaryContext extends TextContext {
  draft: Draft;
  side: DraftSide;
  blocker: SaveBlocker | null;
}

const LABEL_COLORS = {
  add: 'accent',
  remove: 'onPrimaryNegative',
  transfer: 'onPrimaryTransfer',
  exchange: 'onPrimaryTransfer',
  matches: 'accent',
  over: 'accent',
  short: 'onPrimaryNegative',
} as const;

/** "Hide amounts" does not mask what the user is entering. */
function formatEnteredAmount(amountMinor: number, {draft, formatter}: SummaryContext): string {
  return formatter.formatAmount(amountMinor, draft.currencyCode, {isAlwaysVisible: true});
}

function getBlockerMessage(context: SummaryContext): string | null {
  const {draft, blocker, records, t, formatter} = context;
  switch (blocker?.reason) {
    case undefined:
    case 'empty':
    case 'containerLoading':
      return null;
    case 'containerDeleted':
    case 'currencyMismatch':
      return t(`count.blocker.${blocker.reason}`, {currencyCode: records.container.currencyCode});
    case 'targetMissing':
    case 'changeTooLarge':
    case 'shortfall':
      return t(`count.blocker.${blocker.reason}`);
    case 'insufficientHolding':
      return t(`count.blocker.insufficientHolding.${blocker.side}.${blocker.denomination.kind}`, {
        value: formatter.formatFaceValue(blocker.denomination),
      });
    case 'underpaid':
      return t('count.blocker.underpaid', {
        amount: formatEnteredAmount(blocker.differenceMinor, context),
      });
    case 'returnedTooLittle':
    case 'returnedTooMuch':
      return t(
        `count.blocker.${draft.type === 'exchange' ? 'exchange' : 'change'}.${blocker.reason}`,
        {
          amount: formatEnteredAmount(blocker.differenceMinor, context),
        },
      );
  }
}

function getMovementCaption(type: MovementType, context: SummaryContext): string {
  const {draft, side, records, t, formatter} = context;
  const {countedMinor, returnedMinor, netMinor} = getDraftTotals(draft, records);
  if (returnedMinor > 0 && side === 'quantities') {
    return t(`count.footer.withChange.${type}`, {
      paid: formatEnteredAmount(countedMinor, context),
      change: formatEnteredAmount(returnedMinor, context),
    });
  }
  const heldMinor = getHeldTotalMinor(records.container, draft.currencyCode);
  const newTotalMinor = type === 'add' ? heldMinor + netMinor : heldMinor - netMinor;
  const values = {
    amount: formatter.formatAmount(newTotalMinor, draft.currencyCode),
    name: records.container.name,
  };
  if (countedMinor === 0) {
    return t('count.holds', values);
  }
  return t(type === 'transfer' ? 'count.footer.leaves' : 'count.footer.newTotal', values);
}

function getMovementSummary(type: MovementType, context: SummaryContext): FooterSummary {
  const {draft, records, t} = context;
  const container = type === 'transfer' ? records.targetContainer : records.container;
  const blockerMessage = getBlockerMessage(context);
  return {
    label: container
      ? t(`count.footer.label.${type}`, {name: container.name})
      : t('containers.actions.transfer'),
    shortLabel: t(`count.footer.shortLabel.${type}`),
    labelColor: LABEL_COLORS[type],
    amountMinor: draft.fixedAmountMinor ?? getDraftTotals(draft, records).netMinor,
    caption: blockerMessage ?? getMovementCaption(type, context),
    isCaptionWarning: blockerMessage !== null,
  };
}

function getExchangeSummary(context: SummaryContext): FooterSummary {
  const {draft, side, blocker, records, t} = context;
  const label = t(`count.exchange.label.${side}`);
  // Until the second step, the sides are not expected to match.
  const isMismatchExpected =
    side === 'quantities' && blocker !== null && 'differenceMinor' in blocker;
  const blockerMessage = isMismatchExpected ? null : getBlockerMessage(context);
  return {
    label,
    shortLabel: label,
    labelColor: LABEL_COLORS.exchange,
    amountMinor: sumValueMinor(draft[side], records.denominations),
    caption: blockerMessage ?? t(`count.exchange.caption.${side}`),
    isCaptionWarning: blockerMessage !== null,
  };
}

function getUnmaskedRecountSummary({draft, records, t, formatter}: SummaryContext): FooterSummary {
  const {countedMinor} = getDraftTotals(draft, records);
  const recordedMinor = getHeldTotalMinor(records.container, draft.currencyCode);
  const outcome = getRecountOutcome(countedMinor - recordedMinor);
  const label = t(`count.recount.label.${outcome}`);
  return {
    label,
    shortLabel: label,
    labelColor: LABEL_COLORS[outcome],
    amountMinor: outcome === 'matches' ? countedMinor : Math.abs(countedMinor - recordedMinor),
    caption: t('count.recount.caption', {
      counted: formatter.formatAmount(countedMinor, draft.currencyCode),
      recorded: formatter.formatAmount(recordedMinor, draft.currencyCode),
    }),
    isCaptionWarning: false,
  };
}

/** Shows only what was entered, because the difference would reveal the recorded total. */
function getMaskedRecountSummary({draft, records, t}: SummaryContext): FooterSummary {
  const label = t('count.recount.label.hidden');
  return {
    label,
    shortLabel: label,
    labelColor: LABEL_COLORS.matches,
    amountMinor: sumValueMinor(draft.quantities, records.denominations),
    caption: t('count.recount.hiddenCaption'),
    isCaptionWarning: false,
  };
}

function getRecountSummary(context: SummaryContext): FooterSummary {
  const summary = context.formatter.areAmountsHidden
    ? getMaskedRecountSummary(context)
    : getUnmaskedRecountSummary(context);
  const caption = getBlockerMessage(context);
  return caption === null ? summary : {...summary, caption, isCaptionWarning: true};
}

export function getFooterSummary(context: SummaryContext): FooterSummary {
  const {type} = context.draft;
  switch (type) {
    case 'exchange':
      return getExchangeSummary(context);
    case 'recount':
      return getRecountSummary(context);
    default:
      return getMovementSummary(type, context);
  }
}
