// SLOT lead
import type { Wiring } from "../types";

export function wireSync(_wiring: Wiring): void {}
