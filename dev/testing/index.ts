import { onTestFinished } from "vitest";

import type { TestPhone } from "./TestPhone";
import { World, type WorldOptions } from "./World";
import type { PhoneOptions } from "../phone/PhoneOptions";

export { plainPhoto } from "./images";

/** A world that closes when the test ends. Invites and support need `server`, and so PostgreSQL. */
export async function createWorld(
  options: WorldOptions & { server?: boolean } = {},
): Promise<World> {
  const backend = options.server ? await import("../server/testServer") : undefined;
  const world = new World(options, await backend?.startTestServer());
  onTestFinished(() => world.close());
  return world;
}

/** A phone in a world of its own, at rest. */
export async function createPhone({
  now,
  seed,
  ...options
}: WorldOptions & PhoneOptions = {}): Promise<{ phone: TestPhone; world: World }> {
  const world = await createWorld({ now, seed, timeZone: options.timeZone });
  const phone = await world.phone(options);
  await world.settle();
  return { phone, world };
}
