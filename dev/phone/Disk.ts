import type { System } from "./state";

interface Writable {
  write(...args: never[]): Promise<void>;
  remove(...args: never[]): Promise<void>;
}

/** Stands between the app and its storage, to count changes and to spoil them on command. */
export class Disk {
  /** Every write and removal so far. */
  writes = 0;
  private readonly faults = new Map<number, () => void>();
  private readonly system: System;

  constructor(system: System) {
    this.system = system;
  }

  /** The `nth` write or removal from now fails, counting from 1. Resolves when it does. */
  failWrite(nth: number, first?: () => void): Promise<void> {
    return new Promise((resolve) => {
      this.faults.set(this.writes + nth, () => {
        first?.();
        resolve();
      });
    });
  }

  cancelFaults(): void {
    this.faults.clear();
  }

  guard<Store extends Writable>(store: Store): Store {
    return {
      ...store,
      write: async (...args) => {
        this.count();
        if (this.system.get().diskFull) throw new Error("ENOSPC: no space left on device");
        return store.write(...args);
      },
      remove: async (...args) => {
        this.count();
        return store.remove(...args);
      },
    };
  }

  private count(): void {
    const fault = this.faults.get(++this.writes);
    if (!fault) return;
    fault();
    throw new Error("EIO: the write failed");
  }
}
