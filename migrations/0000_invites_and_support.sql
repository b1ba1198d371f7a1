CREATE TYPE "public"."invite_status" AS ENUM('open', 'accepted', 'expired');--> statement-breakpoint
CREATE TABLE "invites" (
	"id" text PRIMARY KEY NOT NULL,
	"status" "invite_status" DEFAULT 'open' NOT NULL,
	"inviter_hash" text NOT NULL,
	"joiner_hash" text,
	"preview" text,
	"rest" text,
	"reply" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"message" text NOT NULL,
	"reply_to" text,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "invites_by_age" ON "invites" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "invites_by_expiry" ON "invites" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "support_messages_by_age" ON "support_messages" USING btree ("created_at");