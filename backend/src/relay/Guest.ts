import {
  readNoteId,
  readRequest,
  type Refusal,
  type RelayMessage,
  type RelayRequest,
  type RelaySeat,
  type RelaySignal,
  type SealedOnWire,
} from "@sincewe/protocol/relay";

import { EventWindow } from "./EventWindow";

/** The way back to one phone. */
export interface Line {
  /** False, with nothing sent, if the phone has too much unread. */
  send(message: RelayMessage<SealedOnWire>): boolean;
  /** Ends the connection for good: the phone doesn't try again. */
  hangUp(): void;
}

/** One guest of each room, by `sharedId`. The other, if there is one, is its partner. */
export type Rooms = Map<string, Guest>;

/** One connected phone, and all the relay's rules for it. It knows no transport. */
export class Guest {
  private readonly events = new EventWindow();
  private state: "outside" | "seated" | "gone" = "outside";
  private partner: Guest | null = null;
  private lastPresence: RelaySignal | null = null;

  constructor(
    private readonly rooms: Rooms,
    private readonly seat: RelaySeat,
    private readonly line: Line,
  ) {}

  /** `now` is in milliseconds, on a clock that never goes back. */
  receive(type: unknown, payload: unknown, now: number): void {
    if (this.state === "gone") return;
    if (!this.events.admits(now)) return this.refuse("rate_limited", payload);
    if (type === "join") return this.join();
    const request = readRequest(type, payload);
    if (typeof request === "string") return this.refuse(request, payload);
    if (this.state === "outside") return this.refuse("unknown_room", payload);
    this.forward(request);
  }

  leave(): void {
    const { partner, state } = this;
    this.state = "gone";
    this.partner = null;
    if (partner) {
      partner.partner = null;
      this.rooms.set(this.seat.sharedId, partner);
    } else if (state === "seated") {
      this.rooms.delete(this.seat.sharedId);
    }
  }

  private join(): void {
    if (this.state === "outside" && !this.takeSeat()) return this.refuse("room_full");
    this.line.send({ type: "joined", partnerOnline: this.partner !== null });
    if (this.partner?.lastPresence) this.line.send(this.partner.lastPresence);
  }

  private takeSeat(): boolean {
    this.dropOldConnection();
    const partner = this.rooms.get(this.seat.sharedId) ?? null;
    if (partner?.partner) return false;
    if (partner) partner.partner = this;
    this.partner = partner;
    this.state = "seated";
    this.rooms.set(this.seat.sharedId, this);
    return true;
  }

  private dropOldConnection(): void {
    const first = this.rooms.get(this.seat.sharedId);
    const old = [first, first?.partner].find(
      (guest) => guest?.seat.deviceId === this.seat.deviceId,
    );
    old?.leave();
    old?.line.hangUp();
  }

  private forward(request: RelayRequest<SealedOnWire>): void {
    if (request.type === "note:send") {
      const { noteId, sealed } = request;
      const forwarded = this.partner?.line.send({ type: "note:new", noteId, sealed });
      this.line.send({ type: forwarded ? "ack" : "away", noteId });
      return;
    }
    if (request.type === "presence") this.lastPresence = request;
    this.partner?.line.send(request);
  }

  private refuse(reason: Refusal, payload?: unknown): void {
    const noteId = readNoteId(payload);
    this.line.send({ type: "refused", reason, ...(noteId && { noteId }) });
  }
}
