// SLOT sharing
import type { Wiring } from "../types";

export function wireRelay(_wiring: Wiring): void {}
