import { msg } from "@/locales";

import { reportFailure } from "../notices/thunks";
import type { Thunk } from "../types";

/** Opens SinceWe's page in the phone's settings, or says how to get there. */
export function openPhoneSettings(): Thunk<void> {
  return (dispatch, _, { device }) => {
    device.openSettings().catch((error: unknown) => {
      dispatch(reportFailure(error, msg("Settings didn't open. Open them and look for SinceWe.")));
    });
  };
}
