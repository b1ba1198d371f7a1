import { CloudError, type CloudStore } from "@/services/CloudStore";

export type CloudCondition = "on" | "off" | "slow" | "full" | "flaky" | "unreachable";

export interface Conditions {
  current(): CloudCondition;
  turnOn(): void;
  /** From 0 to 1; decides which calls of a flaky cloud fail. */
  chance(): number;
  /** Lasts as long as one call takes, and `extraMs` more. */
  travel(extraMs: number): Promise<void>;
}

const SLOW_MS = 800;
const FLAKE_RATE = 0.1;

/** One phone's way to a cloud: never instant, and at times off, slow, flaky or out of reach. */
export function withConditions(cloud: CloudStore, conditions: Conditions): CloudStore {
  const flakes = (): boolean =>
    conditions.current() === "flaky" && conditions.chance() < FLAKE_RATE;

  async function call<Result>(request: () => Promise<Result>): Promise<Result> {
    const condition = conditions.current();
    if (condition === "off" || condition === "unreachable") throw new CloudError(condition);
    await conditions.travel(condition === "slow" ? SLOW_MS : 0);
    if (flakes()) throw new CloudError("unreachable");
    const result = await request();
    // The request was carried out, but its answer is lost.
    if (flakes()) throw new CloudError("unreachable");
    return result;
  }

  return {
    name: cloud.name,
    // A phone knows its own account without asking the cloud.
    status: async () => (conditions.current() === "off" ? { state: "off" } : cloud.status()),
    chooseAccount: cloud.chooseAccount,
    turnOn: async () => conditions.turnOn(),
    put: (...item) => call(() => cloud.put(...item)),
    get: (...item) => call(() => cloud.get(...item)),
    stat: (...item) => call(() => cloud.stat(...item)),
    list: (space) => call(() => cloud.list(space)),
    remove: (...item) => call(() => cloud.remove(...item)),
    createSpace: () => call(() => cloud.createSpace()),
    reserveAddress: () => call(() => cloud.reserveAddress()),
    openSpace: (inviter) => call(() => cloud.openSpace(inviter)),
    closeSpace: (own) => call(() => cloud.closeSpace(own)),
  };
}
