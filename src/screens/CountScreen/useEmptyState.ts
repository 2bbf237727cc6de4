import {findPayingContainer, listTransferTargets} from '@domain/count/countRecords';
import type {DraftSide} from '@domain/count/draft';
import {listGridDenominations} from '@domain/count/grid';
import {findShortfallContainer} from '@domain/count/saveBlocker';

import {useCountContext, useDraftSelector} from './CountContext';

type EmptyState = {reason: 'noTarget'} | {reason: 'noCash'; containerName: string};

/** Returns why `side` has nothing to count, or null when it has a grid. */
export function useEmptyState(side: DraftSide): EmptyState | null {
  const {containers} = useCountContext();
  return useDraftSelector<EmptyState | null>((draft, records) => {
    if (draft.type === 'transfer' && listTransferTargets(draft, containers).length === 0) {
      return {reason: 'noTarget'};
    }
    const payingContainer = findPayingContainer(draft, side, records);
    if (!payingContainer || findShortfallContainer(draft, records)) {
      return null;
    }
    const hasCells = listGridDenominations(draft, {side, includesHidden: true}, records).length > 0;
    return hasCells ? null : {reason: 'noCash', containerName: payingContainer.name};
  });
}
