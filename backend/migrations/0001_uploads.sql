CREATE TABLE "approvals" (
	"state_digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"sealed_tokens" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_dead" boolean DEFAULT false NOT NULL,
	"refreshing_until" timestamp with time zone,
	CONSTRAINT "connections_user_id_provider_pk" PRIMARY KEY("user_id","provider")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"user_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"target" text NOT NULL,
	"status" text NOT NULL,
	"remote_id" text,
	"error" text,
	"code" text,
	"labels" json NOT NULL,
	"file" "bytea",
	"ticket" text,
	"checks" integer DEFAULT 0 NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone,
	"lease" uuid,
	CONSTRAINT "uploads_user_id_ride_id_target_pk" PRIMARY KEY("user_id","ride_id","target")
);
--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "approvals_by_user" ON "approvals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "uploads_by_due_time" ON "uploads" USING btree ("due_at") WHERE "uploads"."due_at" is not null;