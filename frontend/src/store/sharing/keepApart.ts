import { selectIdentity } from "../records/selectors";
import { cloudName } from "../sync/OpenFolder";
import { removePrivateItems } from "../sync/privateSpace";
import { RECORDS_PREFIX } from "../sync/records";
import type { Thunk } from "../types";

/**
 * Runs before a counter takes this one's place. Two who share again hold copies with one id, which
 * the private space would merge, so handing the partner what was meant to stay behind.
 */
export function keepApartFrom(counterId: string | undefined): Thunk {
  return async (dispatch, getState) => {
    if (!counterId || counterId !== selectIdentity(getState())?.counterId) return;
    const records = cloudName({ author: counterId }, RECORDS_PREFIX);
    await dispatch(removePrivateItems((name) => name.startsWith(records)));
  };
}
