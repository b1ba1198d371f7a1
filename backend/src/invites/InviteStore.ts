import { createHash } from "node:crypto";

import { and, eq, gt, isNull, lte, or, type SQL } from "drizzle-orm";

import {
  INVITE_KEPT_DAYS,
  INVITE_OPEN_HOURS,
  INVITE_REPLY_KEPT_DAYS,
  type InviteClaim,
  type InviteParts,
  type InviteProgress,
} from "@sincewe/protocol/invites";

import type { Database } from "../db/database";
import { invites } from "../db/schema";
import { FailureError } from "../FailureError";
import { type Clock, DAY_MS, HOUR_MS } from "../time";

type Invite = typeof invites.$inferSelect;

const EXPIRED = { status: "expired", preview: null, rest: null } as const;
const isOpen = eq(invites.status, "open");

/** A secret is 256 random bits, so a plain hash is enough to make a copy of the table useless. */
function hashOf(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

/** Each change is one conditional statement, so calls may race and repeat across processes. */
export class InviteStore {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async create({
    id,
    secret,
    preview,
    rest,
  }: InviteClaim & InviteParts): Promise<{ expiresAt: number }> {
    const inviterHash = hashOf(secret);
    const createdAt = this.fromNow(0);
    const expiresAt = this.fromNow(INVITE_OPEN_HOURS * HOUR_MS);
    const [created] = await this.database.run((db) =>
      db
        .insert(invites)
        .values({ id, inviterHash, preview, rest, createdAt, expiresAt })
        .onConflictDoNothing()
        .returning(),
    );
    const invite = created ?? (await this.find(id));
    if (invite.inviterHash !== inviterHash) throw new FailureError("taken");
    return { expiresAt: invite.expiresAt.getTime() };
  }

  async exists(id: string): Promise<boolean> {
    return (await this.database.run((db) => db.$count(invites, eq(invites.id, id)))) > 0;
  }

  async lookUp(id: string): Promise<{ preview: string }> {
    const invite = await this.find(id);
    if (this.statusOf(invite) !== "open" || !invite.preview) throw refusalOfClosed(invite);
    return { preview: invite.preview };
  }

  async accept({ id, secret, reply }: InviteClaim & { reply: string }): Promise<{ rest: string }> {
    const joinerHash = hashOf(secret);
    const accepted = await this.change(id, and(isOpen, gt(invites.expiresAt, this.fromNow(0))), {
      status: "accepted",
      joinerHash,
      reply,
      preview: null,
    });
    const invite = accepted ?? (await this.find(id));
    if (invite.joinerHash !== joinerHash || !invite.rest) throw refusalOfClosed(invite);
    return { rest: invite.rest };
  }

  /** A wrong secret reads as an unknown invite, so calls that take one are no use for guessing. */
  async progress({ id, secret }: InviteClaim): Promise<InviteProgress> {
    const invite = await this.find(id, eq(invites.inviterHash, hashOf(secret)));
    const status = this.statusOf(invite);
    return status === "accepted" ? { status, reply: invite.reply } : { status };
  }

  async confirmSaved({ id, secret }: InviteClaim): Promise<void> {
    const hash = hashOf(secret);
    const invite =
      (await this.change(id, eq(invites.joinerHash, hash), { rest: null })) ??
      (await this.change(id, eq(invites.inviterHash, hash), { reply: null }));
    if (!invite) throw new FailureError("unknown");
  }

  async cancel(claim: InviteClaim): Promise<InviteProgress> {
    await this.change(
      claim.id,
      and(isOpen, eq(invites.inviterHash, hashOf(claim.secret))),
      EXPIRED,
    );
    return this.progress(claim);
  }

  async sweep(): Promise<void> {
    const olderThan = (days: number): SQL => lte(invites.createdAt, this.fromNow(-days * DAY_MS));
    const isSpent = and(olderThan(INVITE_KEPT_DAYS), isNull(invites.reply));
    await this.database.run(async (db) => {
      await db.delete(invites).where(or(isSpent, olderThan(INVITE_REPLY_KEPT_DAYS)));
      await db
        .update(invites)
        .set(EXPIRED)
        .where(and(isOpen, lte(invites.expiresAt, this.fromNow(0))));
    });
  }

  private async find(id: string, condition?: SQL): Promise<Invite> {
    const [invite] = await this.database.run((db) =>
      db
        .select()
        .from(invites)
        .where(and(eq(invites.id, id), condition)),
    );
    if (!invite) throw new FailureError("unknown");
    return invite;
  }

  private async change(
    id: string,
    condition: SQL | undefined,
    values: Partial<Invite>,
  ): Promise<Invite | undefined> {
    const [invite] = await this.database.run((db) =>
      db
        .update(invites)
        .set(values)
        .where(and(eq(invites.id, id), condition))
        .returning(),
    );
    return invite;
  }

  /** An invite expires on time, whenever the sweep gets to it. */
  private statusOf({ status, expiresAt }: Invite): Invite["status"] {
    return status === "open" && expiresAt <= this.fromNow(0) ? "expired" : status;
  }

  private fromNow(ms: number): Date {
    return new Date(this.clock.now() + ms);
  }
}

function refusalOfClosed({ status }: Invite): FailureError {
  return new FailureError(status === "accepted" ? "used" : "expired");
}
