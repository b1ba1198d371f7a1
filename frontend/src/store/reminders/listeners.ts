// SLOT dates
import type { Wiring } from "../types";

export function wireReminders(_wiring: Wiring): void {}
