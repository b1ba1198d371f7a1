import type { Unsubscribe } from "./Unsubscribe";

export interface Network {
  isOnline(): boolean;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}
