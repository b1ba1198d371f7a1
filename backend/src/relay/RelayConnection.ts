import {
  readNoteId,
  readRequest,
  type Refusal,
  type RelayMessage,
  type RelayRequest,
  type RelayAuth,
  type RelaySignal,
  type SealedOnWire,
} from "@sincewe/protocol/relay";

import { EventWindow } from "./EventWindow";

/** The way back to one phone. */
export interface RelayTransport {
  send(message: RelayMessage<SealedOnWire>): void;
  /** False while the phone has too much unread to be given this much more. */
  hasRoomFor(bytes: number): boolean;
  /** Ends the connection for good: the phone doesn't try again. */
  close(): void;
}

/** One connection of each room, by `sharedId`. The other, if there is one, is its partner. */
export type Rooms = Map<string, RelayConnection>;

/** One connected phone, and all the relay's rules for it. It knows nothing of Socket.IO. */
export class RelayConnection {
  private readonly events = new EventWindow();
  private state: "connected" | "joined" | "closed" = "connected";
  private partner: RelayConnection | null = null;
  private lastPresence: RelaySignal | null = null;

  constructor(
    private readonly rooms: Rooms,
    private readonly auth: RelayAuth,
    private readonly transport: RelayTransport,
  ) {}

  /** `now` is in milliseconds, on a clock that never goes back. */
  receive(type: unknown, payload: unknown, now: number): void {
    if (this.state === "closed") return;
    if (!this.events.admits(now)) return this.refuse("rate_limited", payload);
    if (type === "join") return this.join();
    const request = readRequest(type, payload);
    if (typeof request === "string") return this.refuse(request, payload);
    if (this.state === "connected") return this.refuse("unknown_room", payload);
    this.forward(request);
  }

  leave(): void {
    const { partner, state } = this;
    this.state = "closed";
    this.partner = null;
    if (partner) {
      partner.partner = null;
      this.rooms.set(this.auth.sharedId, partner);
    } else if (state === "joined") {
      this.rooms.delete(this.auth.sharedId);
    }
  }

  private join(): void {
    if (this.state === "connected" && !this.enterRoom()) return this.refuse("room_full");
    this.transport.send({ type: "joined", partnerOnline: this.partner !== null });
    if (this.partner?.lastPresence) this.transport.send(this.partner.lastPresence);
  }

  private enterRoom(): boolean {
    this.dropOldConnection();
    const partner = this.rooms.get(this.auth.sharedId) ?? null;
    if (partner?.partner) return false;
    if (partner) partner.partner = this;
    this.partner = partner;
    this.state = "joined";
    this.rooms.set(this.auth.sharedId, this);
    return true;
  }

  private dropOldConnection(): void {
    const first = this.rooms.get(this.auth.sharedId);
    const old = [first, first?.partner].find(
      (connection) => connection?.auth.deviceId === this.auth.deviceId,
    );
    old?.leave();
    old?.transport.close();
  }

  private forward(request: RelayRequest<SealedOnWire>): void {
    if (request.type === "note:send") {
      const { noteId, sealed } = request;
      const forwarded = this.sendToPartner({ type: "note:new", noteId, sealed }, sealed.length);
      this.transport.send({ type: forwarded ? "ack" : "away", noteId });
      return;
    }
    if (request.type === "presence") this.lastPresence = request;
    this.sendToPartner(request);
  }

  private sendToPartner(message: RelayMessage<SealedOnWire>, bytes = 0): boolean {
    if (!this.partner?.transport.hasRoomFor(bytes)) return false;
    this.partner.transport.send(message);
    return true;
  }

  private refuse(reason: Refusal, payload?: unknown): void {
    const noteId = readNoteId(payload);
    this.transport.send({ type: "refused", reason, ...(noteId && { noteId }) });
  }
}
