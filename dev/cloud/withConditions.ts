import { CloudError, type CloudStore } from "@/services/CloudStore";

export type CloudCondition = "on" | "off" | "slow" | "full" | "flaky" | "unreachable";

export interface Conditions {
  current(): CloudCondition;
  turnOn(): void;
  /** From 0 to 1; decides which calls of a flaky cloud fail. */
  chance(): number;
}

const SLOW_MS = 800;
const FLAKE_RATE = 0.1;

/** One phone's view of a cloud that can be off, slow, full, flaky or out of reach. */
export function withConditions(cloud: CloudStore, conditions: Conditions): CloudStore {
  const flakes = (): boolean =>
    conditions.current() === "flaky" && conditions.chance() < FLAKE_RATE;

  async function call<Result>(request: () => Promise<Result>): Promise<Result> {
    const condition = conditions.current();
    if (condition === "off" || condition === "unreachable") throw new CloudError(condition);
    if (condition === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    if (flakes()) throw new CloudError("unreachable");
    const result = await request();
    // The request was carried out, but its answer is lost.
    if (flakes()) throw new CloudError("unreachable");
    return result;
  }

  function write<Result>(request: () => Promise<Result>): Promise<Result> {
    return conditions.current() === "full" ? Promise.reject(new CloudError("full")) : call(request);
  }

  return {
    name: cloud.name,
    status: async () =>
      conditions.current() === "off" ? { state: "off" } : call(() => cloud.status()),
    turnOn: async () => conditions.turnOn(),
    put: (space, name, bytes) => write(() => cloud.put(space, name, bytes)),
    get: (space, name) => call(() => cloud.get(space, name)),
    list: (space) => call(() => cloud.list(space)),
    remove: (space, name) => call(() => cloud.remove(space, name)),
    onChange: (listener) =>
      cloud.onChange(() => {
        if (!["off", "unreachable"].includes(conditions.current())) listener();
      }),
    createSpace: () => write(() => cloud.createSpace()),
    reserveAddress: () => call(() => cloud.reserveAddress()),
    openSpace: (inviter) => call(() => cloud.openSpace(inviter)),
    closeSpace: (own) => call(() => cloud.closeSpace(own)),
  };
}
