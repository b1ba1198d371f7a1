import { eq, lte } from "drizzle-orm";

import { SUPPORT_KEPT_DAYS, type SupportMessage } from "@sincewe/protocol/support";

import type { Database } from "../db/database";
import { supportMessages } from "../db/schema";
import { type Clock, DAY_MS } from "../time";

export type StoredMessage = typeof supportMessages.$inferSelect;

/** PostgreSQL's text takes every character but NUL. */
function storable(text: string): string {
  return text.replaceAll("\0", "\uFFFD").trim();
}

export class SupportInbox {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A retry replaces the words: someone whose answer was lost may edit before sending again. */
  async add({ id, message, replyTo, appVersion, platform }: SupportMessage): Promise<void> {
    const written = { message: storable(message), replyTo: storable(replyTo ?? "") || null };
    await this.database.run((db) =>
      db
        .insert(supportMessages)
        .values({ id, ...written, appVersion, platform, createdAt: new Date(this.clock.now()) })
        .onConflictDoUpdate({ target: supportMessages.id, set: written }),
    );
  }

  list(): Promise<StoredMessage[]> {
    return this.database.run((db) =>
      db.select().from(supportMessages).orderBy(supportMessages.createdAt),
    );
  }

  /** False if there is no such message. */
  async delete(id: string): Promise<boolean> {
    const { rowCount } = await this.database.run((db) =>
      db.delete(supportMessages).where(eq(supportMessages.id, id)),
    );
    return rowCount === 1;
  }

  async sweep(): Promise<void> {
    const oldest = new Date(this.clock.now() - SUPPORT_KEPT_DAYS * DAY_MS);
    await this.database.run((db) =>
      db.delete(supportMessages).where(lte(supportMessages.createdAt, oldest)),
    );
  }
}
