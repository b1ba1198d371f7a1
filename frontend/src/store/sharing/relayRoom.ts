import { selectChannel, selectLeaveTasks } from "./selectors";
import { selectIsOnline, selectIsOnScreen, selectNotificationPermission } from "../phone/slice";
import { selectDeviceId, selectIsActiveDevice } from "../records/selectors";
import { relayHeard, selectIsInRoom } from "../relay/slice";
import type { State, Thunk, Wiring } from "../types";

export function wireRelay({ watch, listen, keep, dispatch, services }: Wiring): void {
  watch(selectWantedRoom, enterWantedRoom);
  watch(selectNotificationPermission, sendPresence);
  listen({
    actionCreator: relayHeard,
    effect: ({ payload }) => {
      if (payload.type === "joined") dispatch(sendPresence());
    },
  });
  keep(() => services.relay.disconnect());
}

function selectWantedRoom(state: State): string | undefined {
  const present = selectIsOnScreen(state) && selectIsOnline(state) && selectIsActiveDevice(state);
  // Until a leave is answered, the room still carries each phone's hint that it has written.
  const channel = selectChannel(state) ?? selectLeaveTasks(state).at(-1)?.membership.channel;
  return present ? channel?.sharedId : undefined;
}

function enterWantedRoom(): Thunk<void> {
  return (dispatch, getState, { relay }) => {
    relay.disconnect();
    if (selectIsInRoom(getState())) dispatch(relayHeard({ type: "disconnected" }));

    const sharedId = selectWantedRoom(getState());
    if (!sharedId) return;
    const member = { sharedId, deviceId: selectDeviceId(getState()) };
    relay.connect(member, (event) => dispatch(relayHeard(event)));
  };
}

function sendPresence(): Thunk<void> {
  return (_, getState, { relay }) => {
    const notificationsEnabled = selectNotificationPermission(getState()) === "granted";
    if (selectChannel(getState())) relay.send({ type: "presence", notificationsEnabled });
  };
}
