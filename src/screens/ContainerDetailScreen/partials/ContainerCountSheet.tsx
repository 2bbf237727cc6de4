import {useTranslation} from 'react-i18next';

import {CountSheetPreview} from '@components/organisms/CountSheetPreview';
import {type ContainerDetail, listCurrencyTotals} from '@domain/ledger/container';
import {DENOMINATION_KINDS, type DenominationKind} from '@domain/ledger/denomination';
import {filterHoldings} from '@domain/ledger/holding';
import type {CountSheet} from '@i18n/formatCountSheet';
import {useFormatter} from '@i18n/FormatterContext';
import {usePlatform} from '@platform/PlatformContext';

interface ContainerCountSheetProps {
  container: ContainerDetail;
  onClose(): void;
}

export function ContainerCountSheet({container, onClose}: ContainerCountSheetProps) {
  const {t} = useTranslation();
  const {formatFullDateTime} = useFormatter();
  const {clock} = usePlatform();

  function createSection(currencyCode: string, kind: DenominationKind) {
    const lines = filterHoldings(container.holdings, currencyCode)
      .filter(({denomination}) => denomination.kind === kind)
      .map(({denomination, count}) => ({...denomination, quantity: count}));
    return {title: t(`common.kinds.${kind}`), currencyCode, lines};
  }

  const currencyTotals = listCurrencyTotals(container);
  const sheet: CountSheet = {
    headerLines: [container.name, formatFullDateTime(clock.getWallTimeMs())],
    sections: currencyTotals
      .flatMap(({currencyCode}) =>
        DENOMINATION_KINDS.map(kind => createSection(currencyCode, kind)),
      )
      .filter(section => section.lines.length > 0),
    totals: currencyTotals.map(({currencyCode, totalMinor}) => ({
      label: t('history.countSheet.total', {currencyCode}),
      amountMinor: totalMinor,
      currencyCode,
    })),
  };
  return <CountSheetPreview sheet={sheet} onClose={onClose} />;
}
