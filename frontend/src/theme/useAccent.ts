import { createContext, useContext } from "react";

import { type Accent, ACCENTS, DEFAULT_ACCENT } from "@/domain/accents";

export const AccentContext = createContext<Accent>(ACCENTS[DEFAULT_ACCENT]);

export function useAccent(): Accent {
  return useContext(AccentContext);
}
