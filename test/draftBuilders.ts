import {createDraft} from '@domain/count/draft';
import {sumValueMinor} from '@domain/count/draftTotals';
import {compareDenominations, getMissingCatalogDenominations} from '@domain/ledger/denomination';
import {createHolding} from '@domain/ledger/holding';

import {buildContainerInput} from './builders';

export function listCatalogDenominations(currencyCode) {
  return getMissingCatalogDenominations(currencyCode, []).sort(compareDenominations);
}

const USD_DENOMINATIONS = listCatalogDenominations('USD');

/** A USD container whose id is its name. */
export function buildContainerDetail(name, counts = {}, overrides = {}) {
  return {
    ...buildContainerInput({name}),
    id: name,
    totalMinor: sumValueMinor(counts, USD_DENOMINATIONS),
    foreignTotals: [],
    hasTransactions: true,
    hasShortfall: false,
    holdings: USD_DENOMINATIONS.filter(({id}) => id in counts).map(denomination =>
      createHolding(denomination, counts[denomination.id]),
    ),
    latestRecount: null,
    latestMovementAt: null,
    ...overrides,
  };
}

/** "Safe" holds `counts`. The transfer target is the empty "Envelope". */
export function buildRecords(counts = {}, overrides = {}) {
  return {
    container: buildContainerDetail('Safe', counts),
    isContainerDeleted: false,
    targetContainer: buildContainerDetail('Envelope'),
    denominations: USD_DENOMINATIONS,
    ...overrides,
  };
}

export function buildDraft(type, overrides = {}) {
  return createDraft({type, containerId: 'Safe', currencyCode: 'USD', ...overrides});
}
