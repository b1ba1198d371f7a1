// SLOT widgets
import type { Wiring } from "../types";

export function wireWidgets(_wiring: Wiring): void {}
