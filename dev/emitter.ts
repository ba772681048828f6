import type { Unsubscribe } from '@/services/subscription';

/** A list of listeners for one event. */
export class Emitter<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  readonly subscribe = (listener: (payload: Payload) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(payload: Payload): void {
    // A listener can subscribe or unsubscribe, so iterate over a copy.
    for (const listener of Array.from(this.listeners)) listener(payload);
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  removeListeners(): void {
    this.listeners.clear();
  }
}
