import { vi } from "vitest";

import type { Bytes } from "@/domain/bytes";
import { Problem } from "@/domain/Problem";
import { selectPairing } from "@/store/sharing/selectors";

import type { PhoneOptions } from "../phone/PhoneOptions";
import type { TestPhone } from "../testing/TestPhone";
import type { World } from "../testing/World";

export interface Person {
  name: string;
  phone: TestPhone;
  /** The phone that they replaced, while it is still on. */
  oldPhone: TestPhone | null;
  backup: Bytes | null;
  /** What their phone has held, and they haven't deleted. */
  kept: Set<string>;
  /** What their phone held when it last said "Synced". */
  synced: Set<string>;
  /** What they have lost or replaced since a sync was last seen to finish. */
  unhealed: Set<"phone" | "cloud">;
  hasLostCloud: boolean;
  /** The last step at which they gave up data: they deleted it, or lost a phone or a cloud. */
  lostAt: number;
  /** The last step at which they changed phones. */
  movedAt: number;
}

/** Something that a person wrote. Its mark is its text, or lies in its image's bytes. */
export interface Item {
  mark: string;
  kind: "note" | "date" | "photo" | "memory";
  author: Person;
  step: number;
  /** The pairing that it was written in. */
  sharedId: string | null;
  /** Those who wrote it or picked it for a new partner. */
  owners: Set<Person>;
  /** Everyone who may ever hold it. */
  audience: Set<Person>;
  /** Someone deleted or unsent it, or it was lost with the only phone that held it. */
  mayBeGone: boolean;
}

export interface Couple {
  people: [Person, Person];
  inviteId: string;
  /** When the invite was made. */
  step: number;
  /** The first who was seen to end it. */
  leaver: Person | null;
  /** All who began a command that can end it. */
  mayHaveLeft: Set<Person>;
  /** One of them lost both their phone and their cloud, and so can tell the other nothing. */
  isCutOff: boolean;
}

/** A change to something that was written before. */
export interface Amendment {
  kind: "heart" | "unsend" | "delete";
  mark: string;
  by: Person;
  step: number;
}

const realSetImmediate = setImmediate;

/** Three people, their phones, and a record of what they did. It needs Vitest's fake timers. */
export class Simulation {
  readonly people: Person[] = [];
  readonly items = new Map<string, Item>();
  /** By the id of their shared space. */
  readonly couples = new Map<string, Couple>();
  amendments: Amendment[] = [];
  step = 0;

  constructor(
    readonly world: World,
    private readonly phoneOptions: PhoneOptions = {},
  ) {}

  async addPerson(name: string): Promise<void> {
    const phone = await this.newPhone({ cloudAccount: name, counter: {} });
    const [kept, synced] = [new Set<string>(), new Set<string>()];
    this.people.push({
      name,
      phone,
      oldPhone: null,
      backup: null,
      kept,
      synced,
      unhealed: new Set(),
      hasLostCloud: false,
      lostAt: -1,
      movedAt: -1,
    });
  }

  newPhone(options: PhoneOptions): Promise<TestPhone> {
    return this.until(this.world.phone({ ...this.phoneOptions, ...options }));
  }

  sharedIdOf(phone: TestPhone): string | null {
    return phone.select(selectPairing)?.channel.sharedId ?? null;
  }

  /** Lets virtual time pass until the work is done. */
  async until<Result>(work: Promise<Result>): Promise<Result> {
    let isDone = false;
    const finish = (): boolean => (isDone = true);
    work.then(finish, finish);
    const deadline = Date.now() + 600_000;
    while (await this.isWaitingFor(() => isDone)) {
      if (vi.getTimerCount() === 0 || Date.now() > deadline)
        throw new Error("A command never ended");
      vi.advanceTimersToNextTimer();
    }
    return work;
  }

  wait(ms: number): Promise<void> {
    return this.until(new Promise((resolve) => setTimeout(resolve, ms)));
  }

  /** Opens the app and uses it. False if the app refused in plain words, or died meanwhile. */
  async use(phone: TestPhone, command: () => unknown = () => undefined): Promise<boolean> {
    await this.until(phone.open());
    if (!phone.inspect().appOpen) return this.use(phone, command);
    const isDone = Promise.resolve(command()).then(
      () => true,
      (error: unknown) => {
        if (error instanceof Problem) return false;
        throw error;
      },
    );
    return this.until(Promise.race([isDone, phone.whenClosed().then(() => false)]));
  }

  /** Runs all that needs no time to pass: promises, and calls to real servers. */
  private async isWaitingFor(isDone: () => boolean): Promise<boolean> {
    do await new Promise((resolve) => realSetImmediate(resolve));
    while (!isDone() && this.world.realCalls > 0);
    return !isDone();
  }
}
