import type { Relay, RelayEvent, RelayRequest, RelayAuth } from "@/services/Relay";
import { RelayConnection } from "@sincewe/backend/relay/RelayConnection";
import { isRelayAuth } from "@sincewe/protocol/relay";

import type { MemoryRelay } from "./MemoryRelay";

interface Subscriber {
  auth: RelayAuth;
  onEvent: (event: RelayEvent) => void;
}

/** No event reaches a phone within the call that caused it, and none waits for a timer. */
function inTransit(arrive: () => void): void {
  void Promise.resolve().then(arrive);
}

/** One phone's end of a `MemoryRelay`. What is in transit when a connection ends is lost. */
export class MemoryRelayClient implements Relay {
  private subscriber: Subscriber | null = null;
  private connection: RelayConnection | null = null;
  private membership: "none" | "waiting" | "joined" = "none";
  private online = true;
  private dead = false;
  private droppingAcks = false;

  constructor(private readonly relay: MemoryRelay) {}

  connect(auth: RelayAuth, onEvent: (event: RelayEvent) => void): void {
    this.disconnect();
    this.subscriber = { auth, onEvent };
    this.open();
  }

  send(request: RelayRequest): boolean {
    if (this.membership !== "joined") return false;
    if (!this.dead) this.transmit(request);
    return true;
  }

  disconnect(): void {
    this.subscriber = null;
    this.closeConnection();
  }

  /** Notes still reach the partner, but this phone never hears that they did. */
  dropAcks(dropping: boolean): void {
    this.droppingAcks = dropping;
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (online) this.open();
    else this.closeConnection();
  }

  /** The connection carries nothing either way, and neither end notices until `drop`. */
  goDead(): void {
    this.dead = this.connection !== null;
  }

  /** Ends the connection. The phone joins again at once if it can. */
  drop(): void {
    this.closeConnection();
    this.open();
  }

  /** Opens a connection, if the phone wants one and can have one. */
  open(): void {
    if (!this.subscriber || this.connection || !this.online || !this.relay.running) return;
    if (!isRelayAuth(this.subscriber.auth))
      return this.emit({ type: "refused", reason: "invalid" });
    const connection: RelayConnection = new RelayConnection(
      this.relay.rooms,
      this.subscriber.auth,
      {
        send: (message) => {
          inTransit(() => {
            // Notes arrive in the form they were sent in, which here is always bytes.
            if (this.connection === connection && !this.dead) this.receive(message as RelayEvent);
          });
        },
        hasRoomFor: () => true,
        close: () => {
          const replaced = this.subscriber;
          this.disconnect();
          inTransit(() => replaced?.onEvent({ type: "disconnected" }));
        },
      },
    );
    this.connection = connection;
    connection.receive("join", undefined, this.relay.now());
  }

  joinIfWaiting(): void {
    if (this.membership !== "waiting") return;
    this.membership = "none";
    this.connection?.receive("join", undefined, this.relay.now());
  }

  private transmit(request: RelayRequest): void {
    this.relay.requests.push(request);
    this.connection?.receive(request.type, request, this.relay.now());
  }

  private receive(event: RelayEvent): void {
    if (event.type === "joined") this.membership = "joined";
    if (event.type === "refused" && event.reason === "room_full") this.membership = "waiting";
    if (event.type !== "ack" || !this.droppingAcks) this.subscriber?.onEvent(event);
  }

  private emit(event: RelayEvent): void {
    const { subscriber } = this;
    inTransit(() => {
      if (this.subscriber === subscriber) subscriber?.onEvent(event);
    });
  }

  private closeConnection(): void {
    if (!this.connection) return;
    this.connection.leave();
    this.connection = null;
    this.membership = "none";
    this.dead = false;
    this.emit({ type: "disconnected" });
    inTransit(() => this.relay.retryJoins());
  }
}
