import type { NoteListener, PushedNote } from "@/services/PushGateway";
import type { Unsubscribe } from "@/services/Unsubscribe";

/** Those who wait for pushed notes. */
export class NoteListeners {
  private readonly listeners = new Set<NoteListener>();

  add = (listener: NoteListener): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  async deliver(note: PushedNote | null): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(note)));
  }
}
