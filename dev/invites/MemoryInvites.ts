import { millisecondsInHour } from "date-fns/constants";

import type { Instant } from "@/domain/calendar";
import type { InviteApi, InviteClaim, InviteProgress } from "@/services/InviteApi";
import { ServerError } from "@/services/ServerError";
import { INVITE_OPEN_HOURS, type InviteParts } from "@sincewe/protocol/invites";

interface StoredInvite {
  inviter: string;
  joiner?: string;
  expiresAt: Instant;
  preview: string;
  rest: string | null;
  reply: string | null;
}

/** The server's invite rules with no database, for runs that pair thousands of couples. */
export class MemoryInvites implements InviteApi {
  private readonly invites = new Map<string, StoredInvite>();

  constructor(private readonly now: () => Instant) {}

  async create({ id, secret }: InviteClaim, parts: InviteParts): Promise<{ expiresAt: Instant }> {
    const expiresAt = this.now() + INVITE_OPEN_HOURS * millisecondsInHour;
    const invite = this.invites.get(id) ?? { ...parts, inviter: secret, expiresAt, reply: null };
    if (invite.inviter !== secret) throw new ServerError("taken");
    this.invites.set(id, invite);
    return invite;
  }

  async lookUp(id: string): Promise<{ preview: string }> {
    return this.requireOpen(this.find(id));
  }

  async accept({ id, secret }: InviteClaim, reply: string): Promise<{ rest: string }> {
    const invite = this.find(id);
    if (invite.joiner !== secret)
      Object.assign(this.requireOpen(invite), { joiner: secret, reply });
    if (invite.rest === null) throw new ServerError("used");
    return { rest: invite.rest };
  }

  async progress({ id }: InviteClaim): Promise<InviteProgress> {
    const { joiner, reply, expiresAt } = this.find(id);
    if (joiner) return { status: "accepted", reply };
    return { status: expiresAt > this.now() ? "open" : "expired" };
  }

  async confirmSaved({ id, secret }: InviteClaim): Promise<void> {
    const invite = this.find(id);
    invite[secret === invite.joiner ? "rest" : "reply"] = null;
  }

  async cancel(claim: InviteClaim): Promise<InviteProgress> {
    this.find(claim.id).expiresAt = 0;
    return this.progress(claim);
  }

  private find(id: string): StoredInvite {
    const invite = this.invites.get(id);
    if (!invite) throw new ServerError("unknown");
    return invite;
  }

  private requireOpen(invite: StoredInvite): StoredInvite {
    if (invite.joiner) throw new ServerError("used");
    if (invite.expiresAt <= this.now()) throw new ServerError("expired");
    return invite;
  }
}
