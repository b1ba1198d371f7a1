import { CloudError } from "@/services/CloudStore";

import type { Thunk } from "../types";
import { accountSeen } from "./slice";

export function cloudAccount(): Thunk<Promise<string>> {
  return async (dispatch, _, { cloud }) => {
    const status = await cloud.status();
    if (status.state === "off") throw new CloudError("off");
    dispatch(accountSeen(status.account));
    return status.account;
  };
}
