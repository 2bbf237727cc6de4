import type {ContainerDetail} from '@domain/ledger/container';

export function ContainerCountSheet(_props: {container: ContainerDetail; onClose(): void}) {
  return null;
}
