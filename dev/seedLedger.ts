import {min} from 'date-fns/min';
import {parse} from 'date-fns/parse';
import {subDays} from 'date-fns/subDays';
import {v7 as generateUuidV7} from 'uuid';

import type {Container, ContainerInput} from '@domain/ledger/container';
import {
  DENOMINATION_KINDS,
  type DenominationKind,
  getDenominationId,
} from '@domain/ledger/denomination';
import type {Quantities, TransactionType} from '@domain/ledger/transaction';
import type {Settings} from '@domain/settings';
import type {Services} from '@services/createServices';

/** Quantities by `valueMinor`. */
type CashSeed = Partial<Record<DenominationKind, Record<number, number>>>;

export interface TransactionSeed {
  type: TransactionType;
  sourceName?: string;
  targetName?: string;
  cash: CashSeed;
  returnedCash?: CashSeed;
  daysAgo?: number;
  /** Local time as HH:mm. A time in the future becomes the current time. */
  time?: string;
  note?: string;
  isUndone?: boolean;
}

export interface LedgerSeed {
  containers: (Partial<ContainerInput> & {name: string})[];
  transactions?: TransactionSeed[];
  settings?: Partial<Settings>;
  pin?: string;
}

function toQuantities(cash: CashSeed, currencyCode: string): Quantities {
  const quantities: Quantities = {};
  for (const kind of DENOMINATION_KINDS) {
    for (const [value, quantity] of Object.entries(cash[kind] ?? {})) {
      quantities[getDenominationId({currencyCode, kind, valueMinor: Number(value)})] = quantity;
    }
  }
  return quantities;
}

function getOccurredAt({daysAgo = 0, time}: TransactionSeed): string {
  const now = new Date();
  const day = subDays(now, daysAgo);
  return min([time === undefined ? day : parse(time, 'HH:mm', day), now]).toISOString();
}

/** Writes the seed through the app's services, so every rule applies to it. */
export async function seedLedger(services: Services, seed: LedgerSeed): Promise<void> {
  const {containerService, ledgerService, lockService, settingsService} = services;
  const containers: Container[] = [];
  for (const input of seed.containers) {
    const defaults = {currencyCode: 'USD', icon: 'safe', color: 'indigo', goalMinor: null} as const;
    containers.push(await containerService.createContainer({...defaults, ...input}));
  }

  for (const transaction of seed.transactions ?? []) {
    const source = containers.find(({name}) => name === transaction.sourceName);
    const target = containers.find(({name}) => name === transaction.targetName);
    const currencyCode = (source ?? target)?.currencyCode;
    if (currencyCode === undefined) {
      throw new Error(
        `sourceName and targetName match no container: ${JSON.stringify(transaction)}`,
      );
    }
    const {id} = await ledgerService.saveTransaction({
      id: generateUuidV7(),
      type: transaction.type,
      sourceContainerId: source?.id ?? null,
      targetContainerId: target?.id ?? null,
      currencyCode,
      quantities: toQuantities(transaction.cash, currencyCode),
      returnedQuantities: toQuantities(transaction.returnedCash ?? {}, currencyCode),
      occurredAt: getOccurredAt(transaction),
      note: transaction.note ?? '',
    });
    if (transaction.isUndone) {
      await ledgerService.undoTransaction(id);
    }
  }

  await settingsService.updateSettings({isProtectionOfferDismissed: true, ...seed.settings});
  if (seed.pin !== undefined) {
    await lockService.setPin(seed.pin);
  }
}
