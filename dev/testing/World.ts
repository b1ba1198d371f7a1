import { createInviteApi } from "@/adapters/inviteApi";
import { createSupportApi } from "@/adapters/supportApi";
import type { Instant, TimeZone } from "@/domain/calendar";
import type { Push, PushOutcome } from "@/services/PushGateway";
import { ServerError } from "@/services/ServerError";

import { testHardware } from "./testHardware";
import { TestPhone } from "./TestPhone";
import { untilIdle } from "./untilIdle";
import { MemoryCloud } from "../cloud/MemoryCloud";
import { intercept } from "../phone/intercept";
import { instantOf, lengthOf, type Moment, type Span, TEST_START } from "../phone/moments";
import type { PhoneOptions } from "../phone/PhoneOptions";
import { pushTokenOf } from "../phone/push";
import { newSystemState } from "../phone/state";
import { Watched } from "../phone/Watched";
import { MemoryRelay } from "../relay/MemoryRelay";
import { seedCounter } from "../samples/seedCounter";
import type { TestServer } from "../server/testServer";

export interface WorldOptions {
  now?: Moment;
  /** The zone that moments are read in, and that each phone starts in. */
  timeZone?: TimeZone;
  seed?: number | string;
}

/** All that test phones share. Its clock stands still until it is moved. */
export class World {
  readonly phones: TestPhone[] = [];
  readonly cloud = new MemoryCloud();
  readonly relay = new MemoryRelay();
  private readonly time: Watched<{ now: Instant }>;
  private readonly timeZone: TimeZone;
  private readonly seed: number | string;

  constructor(
    { now = TEST_START, timeZone = "UTC", seed = 1 }: WorldOptions = {},
    readonly server?: TestServer,
  ) {
    this.timeZone = timeZone;
    this.seed = seed;
    this.time = new Watched({ now: 0 });
    this.setClock(now);
  }

  now = (): Instant => this.time.get().now;

  /** Moves every phone's clock, and the server's. */
  setClock(moment: Moment): void {
    const now = instantOf(moment, this.timeZone);
    if (this.server) this.server.clock.time = now;
    this.time.set({ now });
  }

  moveClock(span: Span): void {
    this.setClock(this.now() + lengthOf(span));
  }

  /** A new phone, with the app installed and open. */
  async phone({ counter, plus, ...settings }: PhoneOptions = {}): Promise<TestPhone> {
    const id = `phone-${this.phones.length + 1}`;
    const system = new Watched({ ...newSystemState(id), timeZone: this.timeZone, ...settings });
    const serverUrl = this.server?.url ?? "https://sincewe.test";
    const relay = this.relay.client();
    const hardware = testHardware(`${this.seed}/${id}`, {
      serverUrl,
      sendPush: async (push) => this.deliver(push),
      connect: () => ({
        cloud: this.cloud.storeFor(system.get().cloudAccount),
        invites: this.ifServed(createInviteApi(serverUrl)),
        relay,
        support: this.ifServed(createSupportApi(serverUrl)),
      }),
    });
    const trueTime = { now: this.now, subscribe: this.time.subscribe };
    const phone = new TestPhone(system, trueTime, hardware, relay);
    this.phones.push(phone);

    await phone.open();
    if (counter) await phone.dispatch(seedCounter(counter));
    if (plus) await phone.grantPlus(plus);
    return phone;
  }

  /** Waits until no phone has a call or a job under way. It doesn't wait for timers. */
  async settle(): Promise<void> {
    do await untilIdle();
    while (this.phones.some((phone) => phone.isBusy));
  }

  async close(): Promise<void> {
    for (const phone of this.phones) phone.switchOff();
    await this.server?.close();
  }

  private deliver(push: Push): PushOutcome {
    const phone = this.phones.find((each) => pushTokenOf(each.inspect().id) === push.token);
    void phone?.receivePush(push);
    return phone ? "sent" : "dead_token";
  }

  private ifServed<Api extends object>(api: Api): Api {
    return this.server ? api : intercept(api, () => Promise.reject(new ServerError("unavailable")));
  }
}
