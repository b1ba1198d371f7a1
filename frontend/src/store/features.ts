import { wireCards } from "./cards/listeners";
import { wireLock } from "./lock/listeners";
import { wireNotes } from "./notes/listeners";
import { wireOnboarding } from "./onboarding/listeners";
import { wirePhone } from "./phone/listeners";
import { wirePlus } from "./plus/listeners";
import { wireRating } from "./rating/listeners";
import { wireReminders } from "./reminders/listeners";
import { wireSharing } from "./sharing/listeners";
import { wireRelay } from "./sharing/relayRoom";
import { wireSync } from "./sync/listeners";
import { wireRelayedEdits } from "./sync/relayedEdits";
import { wireRelayedRestore } from "./sync/relayedRestore";
import type { Wiring } from "./types";
import { wireWidgets } from "./widgets/listeners";

export const FEATURES: readonly ((wiring: Wiring) => void)[] = [
  wirePhone,
  wireLock,
  wireOnboarding,
  wirePlus,
  wireWidgets,
  wireReminders,
  wireCards,
  wireRating,
  wireSharing,
  wireRelay,
  wireNotes,
  wireSync,
  wireRelayedEdits,
  wireRelayedRestore,
];
