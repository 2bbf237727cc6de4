import type {SyncEvent} from '@domain/sync/syncState';
import type {Unsubscribe} from '@platform/PlatformServices';

export class SyncEventEmitter {
  private readonly listeners = new Set<(event: SyncEvent) => void>();

  subscribe(listener: (event: SyncEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: SyncEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
