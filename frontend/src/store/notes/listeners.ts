// SLOT notes
import type { Wiring } from "../types";

export function wireNotes(_wiring: Wiring): void {}
