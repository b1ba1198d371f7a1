import type { Relay, RelayEvent, RelayRequest, RelaySeat } from "@/services/Relay";
import { Guest } from "@sincewe/backend/relay/Guest";
import { isRelaySeat } from "@sincewe/protocol/relay";

import type { MemoryRelay } from "./MemoryRelay";

interface Caller {
  seat: RelaySeat;
  onEvent: (event: RelayEvent) => void;
}

/** No event reaches a phone within the call that caused it, and none waits for a timer. */
function inTransit(arrive: () => void): void {
  void Promise.resolve().then(arrive);
}

/** One phone's end of a `MemoryRelay`. What is in transit when a line ends is lost. */
export class MemoryRelayClient implements Relay {
  private caller: Caller | null = null;
  private guest: Guest | null = null;
  private seat: "none" | "waiting" | "joined" = "none";
  private online = true;
  private dead = false;
  private droppingAcks = false;

  constructor(private readonly relay: MemoryRelay) {}

  connect(seat: RelaySeat, onEvent: (event: RelayEvent) => void): void {
    this.disconnect();
    this.caller = { seat, onEvent };
    this.dial();
  }

  send(request: RelayRequest): boolean {
    if (this.seat !== "joined") return false;
    if (!this.dead) this.transmit(request);
    return true;
  }

  disconnect(): void {
    this.caller = null;
    this.endLine();
  }

  /** Notes still reach the partner, but this phone never hears that they did. */
  dropAcks(dropping: boolean): void {
    this.droppingAcks = dropping;
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (online) this.dial();
    else this.endLine();
  }

  /** The line carries nothing either way, and neither end notices until `drop`. */
  goDead(): void {
    this.dead = this.guest !== null;
  }

  /** Ends the line. The phone joins again at once if it can. */
  drop(): void {
    this.endLine();
    this.dial();
  }

  /** Opens a line, if the phone wants one and can have one. */
  dial(): void {
    if (!this.caller || this.guest || !this.online || !this.relay.running) return;
    if (!isRelaySeat(this.caller.seat)) return this.tell({ type: "refused", reason: "invalid" });
    const guest: Guest = new Guest(this.relay.rooms, this.caller.seat, {
      send: (message) => {
        inTransit(() => {
          // Notes arrive in the form they were sent in, which here is always bytes.
          if (this.guest === guest && !this.dead) this.hear(message as RelayEvent);
        });
        return true;
      },
      hangUp: () => {
        const replaced = this.caller;
        this.disconnect();
        inTransit(() => replaced?.onEvent({ type: "disconnected" }));
      },
    });
    this.guest = guest;
    guest.receive("join", undefined, this.relay.now());
  }

  joinIfWaiting(): void {
    if (this.seat !== "waiting") return;
    this.seat = "none";
    this.guest?.receive("join", undefined, this.relay.now());
  }

  private transmit(request: RelayRequest): void {
    this.relay.requests.push(request);
    this.guest?.receive(request.type, request, this.relay.now());
  }

  private hear(event: RelayEvent): void {
    if (event.type === "joined") this.seat = "joined";
    if (event.type === "refused" && event.reason === "room_full") this.seat = "waiting";
    if (event.type !== "ack" || !this.droppingAcks) this.caller?.onEvent(event);
  }

  private tell(event: RelayEvent): void {
    const { caller } = this;
    inTransit(() => {
      if (this.caller === caller) caller?.onEvent(event);
    });
  }

  private endLine(): void {
    if (!this.guest) return;
    this.guest.leave();
    this.guest = null;
    this.seat = "none";
    this.dead = false;
    this.tell({ type: "disconnected" });
    inTransit(() => this.relay.seatFreed());
  }
}
