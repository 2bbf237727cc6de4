import type {TransactionType} from '@domain/ledger/transaction';
import type {TintName} from '@theme';

import type {IconName} from './atoms/Icon';

export const TYPE_TILES: Record<TransactionType, {icon: IconName; tint: TintName}> = {
  add: {icon: 'plus', tint: 'green'},
  remove: {icon: 'minus', tint: 'red'},
  transfer: {icon: 'swap-horizontal', tint: 'indigo'},
  exchange: {icon: 'cash-sync', tint: 'teal'},
  recount: {icon: 'clipboard-check-outline', tint: 'amber'},
};
