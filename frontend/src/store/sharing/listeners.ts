// SLOT sharing
import type { Wiring } from "../types";

export function wireSharing(_wiring: Wiring): void {}
