import { syncRequested } from "../events";
import type { Wiring } from "../types";
import { publishOwnStatus } from "./ownStatus";
import { selectChannel, selectInvite, selectIsInviteOverdue } from "./selectors";
import { presenceHeard } from "./slice";
import { acknowledgeOwnStartDate } from "./startDate";
import { selectIsOnScreen, selectNotificationPermission, selectTimeZone } from "../phone/slice";
import { selectCounter } from "../records/selectors";
import { relayHeard } from "../relay/slice";

export function wireSharing({ watch, listen, dispatch, getState, services }: Wiring): void {
  const statusInputs = [
    selectChannel,
    selectNotificationPermission,
    selectIsOnScreen,
    selectTimeZone,
  ];
  for (const select of statusInputs) watch(select, publishOwnStatus);
  watch((state) => selectCounter(state)?.startDate, acknowledgeOwnStartDate);

  listen({
    actionCreator: relayHeard,
    effect: ({ payload }) => {
      if (payload.type !== "presence") return;
      dispatch(
        presenceHeard({ enabled: payload.notificationsEnabled, knownAt: services.clock.now() }),
      );
      // Only someone who has accepted the invite can be in its room.
      if (selectInvite(getState())) dispatch(syncRequested());
    },
  });

  listen({
    predicate: (_, now, before) => selectIsInviteOverdue(now) && !selectIsInviteOverdue(before),
    effect: () => void dispatch(syncRequested()),
  });
}
