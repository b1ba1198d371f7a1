import { setTimeout as realSleep } from "node:timers/promises";

import { createInviteApi } from "@/adapters/inviteApi";
import { createSupportApi } from "@/adapters/supportApi";
import type { Instant, TimeZone } from "@/domain/calendar";
import type { Push, PushOutcome } from "@/services/PushGateway";
import { ServerError } from "@/services/ServerError";

import { type TestHardware, testHardware } from "./testHardware";
import { TestPhone } from "./TestPhone";
import { untilIdle } from "./untilIdle";
import { directCloud, type WorldCloud } from "./worldClouds";
import { MemoryCloud } from "../cloud/MemoryCloud";
import { MemoryInvites } from "../invites/MemoryInvites";
import { intercept } from "../phone/intercept";
import { instantOf, lengthOf, type Moment, type Span, TEST_START } from "../phone/moments";
import type { PhoneOptions } from "../phone/PhoneOptions";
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
  /** Left out, phones call `world.cloud` with no adapter between. */
  through?: WorldCloud;
  /** Invites that need no server. */
  memoryInvites?: boolean;
  /** How a cloud call's time passes. Left out, it is real time, even under fake timers. */
  sleep?: (ms: number) => Promise<void>;
}

/** All that test phones share. Its clock stands still until it is moved. */
export class World {
  readonly phones: TestPhone[] = [];
  readonly cloud = new MemoryCloud();
  readonly relay = new MemoryRelay();
  readonly through: WorldCloud;
  /** The calls to a cloud or a server that have reached it, and have yet to answer. */
  realCalls = 0;
  private readonly invites?: MemoryInvites;
  private readonly sleep: (ms: number) => Promise<void>;
  private readonly time: Watched<{ now: Instant }>;
  private readonly timeZone: TimeZone;
  private readonly seed: number | string;

  constructor(
    { now = TEST_START, timeZone = "UTC", seed = 1, ...options }: WorldOptions = {},
    readonly server?: TestServer,
  ) {
    this.timeZone = timeZone;
    this.seed = seed;
    this.through = options.through ?? directCloud(this.cloud);
    this.invites = options.memoryInvites ? new MemoryInvites(this.now) : undefined;
    this.sleep = options.sleep ?? realSleep;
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
    const hardware: TestHardware = testHardware(`${this.seed}/${id}`, {
      serverUrl,
      sendPush: async (push) => this.deliver(push),
      sleep: this.sleep,
      setCloudFull: (account, isFull) =>
        this.through.fullAccounts[isFull ? "add" : "delete"](account),
      connect: () => ({
        cloud: this.counted(
          this.through.storeFor(system.get().cloudAccount, hardware.services.random),
          (method) => phone.onCloudCall?.(method),
        ),
        invites: this.invites ?? this.counted(this.ifServed(createInviteApi(serverUrl))),
        relay,
        support: this.ifServed(createSupportApi(serverUrl)),
      }),
    });
    const trueTime = { now: this.now, subscribe: this.time.subscribe };
    const phone: TestPhone = new TestPhone(system, trueTime, hardware, relay);
    this.phones.push(phone);

    await phone.open();
    if (counter) await phone.dispatch(seedCounter(counter));
    if (plus) await phone.grantPlus(plus);
    return phone;
  }

  /** Waits until no phone has a call or a job under way. It doesn't wait for timers. */
  async settle(): Promise<void> {
    await untilIdle();
    while (this.phones.some((phone) => phone.isBusy)) await realSleep(1).then(untilIdle);
  }

  switchOff(): void {
    for (const phone of this.phones) phone.switchOff();
  }

  async close(): Promise<void> {
    this.switchOff();
    await this.server?.close();
  }

  private deliver(push: Push): PushOutcome {
    const phone = this.phones.find((each) => each.inspect().pushToken === push.token);
    void phone?.receivePush(push);
    return phone ? "sent" : "dead_token";
  }

  private counted<Api extends object>(api: Api, onCall?: (method: string) => void): Api {
    return intercept(api, (call, args, method) => {
      const result = call(...args);
      if (!(result instanceof Promise)) return result;
      onCall?.(String(method));
      this.realCalls += 1;
      return result.finally(() => (this.realCalls -= 1));
    });
  }

  private ifServed<Api extends object>(api: Api): Api {
    return this.server ? api : intercept(api, () => Promise.reject(new ServerError("unavailable")));
  }
}
