import { type ReactNode, useDeferredValue } from "react";

/** Lets a screen answer the tap that opened it first, and builds its children right after. */
export function Afterwards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
