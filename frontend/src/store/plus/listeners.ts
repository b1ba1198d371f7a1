import { DEFAULT_PREFERENCES } from "@/domain/records/read";

import { selectIsOnline, selectIsOnScreen } from "../phone/slice";
import { selectStorageId } from "../records/selectors";
import type { Thunk, Wiring } from "../types";
import { askPayerAboutRenewal, selectShouldAskPayer } from "./renewal";
import { selectAppIconName, selectIsPeriodOver } from "./selectors";
import { checkStore } from "./thunks";

export function wirePlus({ services, watch, start, keep }: Wiring): void {
  keep(services.billing.onChange(() => start(checkStore())));
  for (const select of [selectStorageId, selectIsOnScreen, selectIsOnline, selectIsPeriodOver]) {
    watch(select, checkStore);
  }
  for (const select of [selectShouldAskPayer, selectIsOnScreen]) {
    watch(select, askPayerAboutRenewal);
  }

  watch((state) => selectIsOnScreen(state) && selectAppIconName(state), showAppIcon);
}

function showAppIcon(): Thunk {
  return async (_, getState, { appIcons }) => {
    // iOS changes the icon only for the app that is in front.
    if (!selectIsOnScreen(getState())) return;
    const name = selectAppIconName(getState());
    await appIcons.choose(name === DEFAULT_PREFERENCES.appIcon ? null : name);
  };
}
