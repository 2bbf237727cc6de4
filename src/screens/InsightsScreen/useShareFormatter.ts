import {useFormatter} from '@i18n/FormatterContext';

/** Formats a part of `totalMinor` as a percentage that never rounds to none or all of it. */
export function useShareFormatter(totalMinor: number) {
  const {formatPercent} = useFormatter();
  return function formatShare(partMinor: number): string {
    const fraction = partMinor / totalMinor;
    if (fraction < 0.01) {
      return `<${formatPercent(0.01)}`;
    }
    return fraction > 0.99 && fraction < 1 ? `>${formatPercent(0.99)}` : formatPercent(fraction);
  };
}
