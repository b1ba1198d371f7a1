import { messageFor } from "./notices/thunks";
import { loadFlags } from "./phone/flags";
import { readClock, readNotificationPermission } from "./phone/thunks";
import { openStoredCounter } from "./records/open";
import { launched, launchFailed } from "./records/slice";
import { loadSharing } from "./sharing/keys";
import { loadDeviceId } from "./storage/deviceId";
import { recallLostSeat } from "./sync/seat";
import type { Thunk } from "./types";

/** Reads what the phone holds. Nothing reacts, and so nothing is written, until it succeeds. */
export function launch(): Thunk {
  return async (dispatch, _, services) => {
    dispatch(readClock());
    try {
      const [deviceId] = await Promise.all([
        loadDeviceId(services),
        dispatch(openStoredCounter()),
        dispatch(readNotificationPermission()),
        dispatch(loadFlags()),
      ]);
      await Promise.all([dispatch(loadSharing()), dispatch(recallLostSeat())]);
      dispatch(launched({ deviceId }));
    } catch (error) {
      services.log.error("Launch failed", error);
      dispatch(launchFailed(messageFor(error, "SinceWe couldn't read your counter just now.")));
    }
  };
}
