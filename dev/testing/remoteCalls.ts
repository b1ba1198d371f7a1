import { CloudError } from "@/services/CloudStore";
import { ServerError } from "@/services/ServerError";

import type { TestPhone } from "./TestPhone";
import { intercept } from "../phone/intercept";

export interface RemoteCall {
  /** Such as `invites.accept` or `cloud.put`. */
  name: string;
  args: unknown[];
}

/** A lost request is never carried out. With a lost answer it is, but the phone sees a failure. */
export type Loss = "request" | "answer";

/** Restarts the app with its calls to the invite server and the cloud passing through `decide`. */
export function tapRemoteCalls(
  phone: TestPhone,
  decide: (call: RemoteCall) => Loss | undefined,
): Promise<void> {
  const tap = <Service extends object>(prefix: string, service: Service, failure: Error): Service =>
    intercept(service, (call, args, method) => {
      const loss = method !== "onChange" && decide({ name: `${prefix}.${String(method)}`, args });
      if (!loss) return call(...args);
      return Promise.resolve(loss === "answer" && call(...args)).then(() =>
        Promise.reject(failure),
      );
    });

  const { connect } = phone.hardware;
  phone.hardware.connect = () => {
    const remote = connect();
    return {
      ...remote,
      cloud: tap("cloud", remote.cloud, new CloudError("unreachable")),
      invites: tap("invites", remote.invites, new ServerError("offline")),
    };
  };
  return phone.restart();
}
