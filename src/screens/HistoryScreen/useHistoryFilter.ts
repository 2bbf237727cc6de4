import {useEffect, useMemo, useState} from 'react';

import type {HistoryFilter} from '@domain/history/history';
import {getTimeRange, type Period} from '@domain/history/period';
import type {ContainerSummary} from '@domain/ledger/container';
import type {TransactionType} from '@domain/ledger/transaction';
import {useFormatter} from '@i18n/FormatterContext';

import {useStartOfToday} from './useStartOfToday';

const SEARCH_DEBOUNCE_MS = 200;

interface FilterSelection {
  containerId: string | null;
  type: TransactionType | null;
  period: Period | null;
  /** Null while the search field is closed. */
  searchText: string | null;
}

const EMPTY_SELECTION: FilterSelection = {
  containerId: null,
  type: null,
  period: null,
  searchText: null,
};

/** Follows `text` after a pause in typing, and at once when it is cleared. */
function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return text === '' ? '' : debouncedText;
}

export function useHistoryFilter(fixedContainerId: string | null, containers: ContainerSummary[]) {
  const {locale} = useFormatter();
  const today = useStartOfToday();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const {type, period} = selection;
  const searchText = useDebouncedText(selection.searchText?.trim() ?? '');
  // The selected container may have been deleted since.
  const containerId = containers.find(({id}) => id === selection.containerId)?.id ?? null;

  const filter = useMemo<HistoryFilter>(
    () => ({
      containerId: fixedContainerId ?? containerId,
      type,
      timeRange: period && getTimeRange(period, today),
      search: searchText === '' ? null : {text: searchText, locale},
    }),
    [containerId, fixedContainerId, locale, period, searchText, today, type],
  );

  return {
    filter,
    selection: {...selection, containerId},
    isFiltered: [containerId, type, period, filter.search].some(value => value !== null),
    updateSelection: (changes: Partial<FilterSelection>) =>
      setSelection(current => ({...current, ...changes})),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
