import {CONTAINER_COLORS, CONTAINER_ICONS, type ContainerSummary} from '@domain/ledger/container';
import {formatAmountInput} from '@domain/money/parseMoney';

import type {ContainerFormValues} from './containerFormSchema';

export function toFormValues(container: ContainerSummary, locale: string): ContainerFormValues {
  const {name, currencyCode, goalMinor, icon, color} = container;
  const goalText = goalMinor === null ? '' : formatAmountInput(goalMinor, currencyCode, locale);
  return {name, currencyCode, goalText, icon, color};
}

/** Starts with a color that no container has, so that rows are easy to tell apart. */
export function getNewFormValues(
  containers: ContainerSummary[],
  currencyCode: string,
): ContainerFormValues {
  const usedColors = containers.map(container => container.color);
  const color = CONTAINER_COLORS.find(name => !usedColors.includes(name)) ?? CONTAINER_COLORS[0];
  return {name: '', currencyCode, goalText: '', icon: CONTAINER_ICONS[0], color};
}
