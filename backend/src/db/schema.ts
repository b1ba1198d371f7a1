import { index, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const inviteStatus = pgEnum("invite_status", ["open", "accepted", "expired"]);

export const invites = pgTable(
  "invites",
  {
    id: text("id").primaryKey(),
    status: inviteStatus("status").notNull().default("open"),
    inviterHash: text("inviter_hash").notNull(),
    joinerHash: text("joiner_hash"),
    preview: text("preview"),
    rest: text("rest"),
    reply: text("reply"),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull(),
    expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
  },
  (table) => [
    index("invites_by_age").on(table.createdAt),
    index("invites_by_expiry").on(table.status, table.expiresAt),
  ],
);

export const supportMessages = pgTable(
  "support_messages",
  {
    id: uuid("id").primaryKey(),
    message: text("message").notNull(),
    replyTo: text("reply_to"),
    appVersion: text("app_version").notNull(),
    platform: text("platform").notNull(),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull(),
  },
  (table) => [index("support_messages_by_age").on(table.createdAt)],
);
