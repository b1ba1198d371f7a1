// SLOT plus
import type { Wiring } from "../types";

export function wirePlus(_wiring: Wiring): void {}
