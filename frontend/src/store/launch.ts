import { msg } from "@/locales";

import { migratePhone } from "./migrations/phone";
import { loadFreeMediaNotes } from "./notes/freeMedia";
import { messageFor } from "./notices/thunks";
import { loadFlags } from "./phone/flags";
import { readClock, readNotificationPermission } from "./phone/thunks";
import { openRoot } from "./records/root";
import { deviceIdLoaded, launched, launchFailed } from "./records/slice";
import { loadKeyring } from "./sharing/keyring";
import { loadDeviceId } from "./storage/deviceId";
import { readRoot } from "./storage/root";
import { finishInterruptedCommand } from "./sync/recover";
import type { Thunk } from "./types";

/** Reads what the phone holds. Nothing reacts, and so nothing is written, until it succeeds. */
export function launch(): Thunk {
  return async (dispatch, _, services) => {
    dispatch(readClock());
    try {
      const [deviceId] = await Promise.all([
        loadDeviceId(services),
        dispatch(migratePhone()),
        dispatch(readNotificationPermission()),
        dispatch(loadFlags()),
      ]);
      dispatch(deviceIdLoaded(deviceId));
      await Promise.all([
        readRoot(services).then((root) => dispatch(openRoot(root))),
        dispatch(loadKeyring()),
        dispatch(loadFreeMediaNotes()),
      ]);
      await dispatch(finishInterruptedCommand());
      dispatch(launched());
    } catch (error) {
      services.log.error("Launch failed", error);
      dispatch(
        launchFailed(messageFor(error, msg("SinceWe couldn't read your counter just now."))),
      );
    }
  };
}
