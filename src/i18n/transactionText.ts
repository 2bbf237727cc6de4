import type {TFunction} from 'i18next';

import type {ContainerSummary} from '@domain/ledger/container';
import type {Transaction, TransactionEndpoints} from '@domain/ledger/transaction';

/** A side without a container has an empty name. */
export type EndpointNames = {sourceName: string; targetName: string};

/** `containers` are the live containers. */
export function getContainerName(
  containerId: string | null,
  containers: ContainerSummary[],
  t: TFunction,
): string {
  if (containerId === null) {
    return '';
  }
  return containers.find(({id}) => id === containerId)?.name ?? t('history.deletedContainer');
}

export function getEndpointNames(
  {sourceContainerId, targetContainerId}: TransactionEndpoints,
  containers: ContainerSummary[],
  t: TFunction,
): EndpointNames {
  return {
    sourceName: getContainerName(sourceContainerId, containers, t),
    targetName: getContainerName(targetContainerId, containers, t),
  };
}

/** The first line of the note, or the name of the type when there is no note. */
export function getTransactionTitle({note, type}: Transaction, t: TFunction): string {
  const [firstLine = ''] = (note ?? '').trim().split(/[\r\n]/);
  return firstLine === '' ? t(`history.types.${type}`) : firstLine;
}
