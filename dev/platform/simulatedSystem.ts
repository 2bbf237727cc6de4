import type {
  AppLifecycle,
  AppLifecycleState,
  Clock,
  Connectivity,
  Unsubscribe,
} from '@platform/PlatformServices';

class EventEmitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    this.listeners.forEach(listener => listener(event));
  }
}

export class SimulatedAppLifecycle
  extends EventEmitter<AppLifecycleState>
  implements AppLifecycle {}

export class SimulatedConnectivity extends EventEmitter<boolean> implements Connectivity {
  private hasConnection = true;

  async isConnected(): Promise<boolean> {
    return this.hasConnection;
  }

  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    this.emitEvent(isConnected);
  }
}

/** The browser's clock, plus the time that the controls have skipped. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getWallTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  getMonotonicTimeMs(): number {
    return performance.now() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
