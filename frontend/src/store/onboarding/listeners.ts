import { setFlag } from "../phone/flags";
import { selectInvite, selectJoining } from "../sharing/selectors";
import type { State, Wiring } from "../types";

const selectIsPairing = (state: State): boolean =>
  selectInvite(state) !== null || selectJoining(state) !== null;

export function wireOnboarding({ watch }: Wiring): void {
  watch(selectIsPairing, () => async (dispatch, getState) => {
    if (selectIsPairing(getState())) await dispatch(setFlag("pairingBegun"));
  });
}
