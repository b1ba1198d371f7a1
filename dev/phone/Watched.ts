import type { Unsubscribe } from "@/services/Unsubscribe";

/** An object that can be patched and watched. */
export class Watched<Value extends object> {
  private readonly listeners = new Set<() => void>();
  private value: Value;

  constructor(initial: Value) {
    this.value = initial;
  }

  get = (): Value => this.value;

  set(patch: Partial<Value>): void {
    this.value = { ...this.value, ...patch };
    for (const listener of this.listeners) listener();
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Calls back each time the chosen part changes. */
  watch<Part>(select: (value: Value) => Part, listener: (part: Part) => void): Unsubscribe {
    let last = select(this.value);
    return this.subscribe(() => {
      const part = select(this.value);
      if (part === last) return;
      last = part;
      listener(part);
    });
  }
}
