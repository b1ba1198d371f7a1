import type { Rooms } from "@sincewe/backend/relay/RelayConnection";
import type { RelayRequest } from "@sincewe/protocol/relay";

import { MemoryRelayClient } from "./MemoryRelayClient";

/** A relay with no network: the server's own room rules, and faults on command. */
export class MemoryRelay {
  readonly rooms: Rooms = new Map();
  /** Every request that has reached the relay. */
  readonly requests: RelayRequest[] = [];
  running = true;
  private readonly clients: MemoryRelayClient[] = [];

  /** `now` times the limit on events, and must never go back. */
  constructor(readonly now: () => number = () => Date.now()) {}

  /** The `Relay` of one more phone. */
  client(): MemoryRelayClient {
    const client = new MemoryRelayClient(this);
    this.clients.push(client);
    return client;
  }

  stop(): void {
    this.running = false;
    for (const client of this.clients) client.drop();
  }

  start(): void {
    this.running = true;
    for (const client of this.clients) client.open();
  }

  restart(): void {
    this.stop();
    this.start();
  }

  /** The real adapter keeps asking to join a full room; here it is told when to ask. */
  retryJoins(): void {
    for (const client of this.clients) client.joinIfWaiting();
  }
}
