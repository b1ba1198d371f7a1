import type { Push, PushedNote, PushOutcome } from "@sincewe/protocol/push";

import type { Unsubscribe } from "./Unsubscribe";

export type { Push, PushedNote, PushOutcome };

/** Null is a bare wake-up: something has changed, perhaps this phone's own token. */
export type NoteListener = (note: PushedNote | null) => Promise<void>;

export interface PushGateway {
  /**
   * Registers this phone, and gives its token, which can change at any time. Null if the phone has
   * no push service that the server posts to. Rejects if it can't tell, as when offline.
   */
  register(): Promise<string | null>;
  /**
   * Stops every push to this phone until the next `register`. That gives an Android phone a new
   * token, but may give an iPhone its old one back.
   */
  unregister(): Promise<void>;
  notifyPartner(push: Push): Promise<PushOutcome>;
  /**
   * Hands over each push on Android, where a push does nothing else, and on an iPhone the note of a
   * silent push, before the sync that follows. A closed app is started, and kept alive until the
   * listener resolves, so listen before the store is ready. Notes can come twice or out of order.
   */
  onNote(listener: NoteListener): Unsubscribe;
  /** Whether the system shows a pushed alert. Where `unsupported`, the app raises its own. */
  status(): Promise<"on" | "off" | "unsupported">;
}
