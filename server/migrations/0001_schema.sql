CREATE TYPE "public"."social_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'media', 'poll', 'checklist', 'location', 'system');--> statement-breakpoint
CREATE TYPE "public"."message_state" AS ENUM('sending', 'sent', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."event_status" AS ENUM('draft', 'published', 'ended', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('trek', 'roadTrip', 'workshop', 'family', 'other');--> statement-breakpoint
CREATE TYPE "public"."participant_role" AS ENUM('organiser', 'coOrganiser', 'member', 'guest', 'familyMember');--> statement-breakpoint
CREATE TYPE "public"."participant_status" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('none', 'paid', 'refundPending', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('food', 'groceries', 'lodging', 'fuel', 'transport', 'tickets', 'activities', 'shopping', 'home', 'utilities', 'health', 'other');--> statement-breakpoint
CREATE TYPE "public"."repeat_interval" AS ENUM('week', 'month');--> statement-breakpoint
CREATE TYPE "public"."settlement_status" AS ENUM('proposed', 'paid', 'confirmed', 'disputed');--> statement-breakpoint
CREATE TYPE "public"."split_mode" AS ENUM('equal', 'exact', 'shares');--> statement-breakpoint
CREATE TYPE "public"."tracking_mode" AS ENUM('walk', 'drive');--> statement-breakpoint
CREATE TYPE "public"."media_purpose" AS ENUM('avatar', 'message', 'receipt', 'idDocument');--> statement-breakpoint
CREATE TYPE "public"."media_status" AS ENUM('pending', 'stored', 'attached', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'harassment', 'inappropriate', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'dismissed', 'messageRemoved');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."place_name_kind" AS ENUM('primary', 'alternate', 'area');--> statement-breakpoint
CREATE TYPE "public"."verification_status" AS ENUM('none', 'pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"salt" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"provider" "social_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "social_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "call_members" (
	"event_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid,
	"is_muted" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "call_members_event_id_id_pk" PRIMARY KEY("event_id","id"),
	CONSTRAINT "call_members_event_user_unique" UNIQUE("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_mutes" (
	"chat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "chat_mutes_chat_id_user_id_pk" PRIMARY KEY("chat_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "chats" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"parent_chat_id" uuid,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"user_message_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"chat_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"revision" integer NOT NULL,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"payload" jsonb,
	"media" jsonb,
	"reactions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"state" "message_state" DEFAULT 'sent' NOT NULL,
	"is_pinned" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"chat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"read_count" integer NOT NULL,
	CONSTRAINT "read_markers_chat_id_user_id_pk" PRIMARY KEY("chat_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" "event_type" NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"origin" jsonb NOT NULL,
	"meetup" jsonb,
	"is_paid" boolean NOT NULL,
	"price_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"capacity" integer,
	"status" "event_status" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"join_index" integer NOT NULL,
	"role" "participant_role" NOT NULL,
	"status" "participant_status" DEFAULT 'active' NOT NULL,
	"joined_via" uuid,
	"payment_status" "payment_status" DEFAULT 'none' NOT NULL,
	"amount_paid_minor" bigint DEFAULT 0 NOT NULL,
	"refund_amount_minor" bigint DEFAULT 0 NOT NULL,
	"has_left" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "participants_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "imported_rows" (
	"event_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "imported_rows_event_id_fingerprint_pk" PRIMARY KEY("event_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "expenses_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" "expense_category" NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"original_amount_minor" bigint,
	"original_currency" text,
	"split_mode" "split_mode" NOT NULL,
	"splits" jsonb NOT NULL,
	"date" date NOT NULL,
	"receipt_key" uuid,
	"recurrence_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ledger_totals" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"paid_minor" bigint NOT NULL,
	"share_minor" bigint NOT NULL,
	"sent_minor" bigint NOT NULL,
	"received_minor" bigint NOT NULL,
	"balance_minor" bigint GENERATED ALWAYS AS (paid_minor - share_minor + sent_minor - received_minor) STORED NOT NULL,
	CONSTRAINT "ledger_totals_event_id_user_id_currency_pk" PRIMARY KEY("event_id","user_id","currency")
);
--> statement-breakpoint
CREATE TABLE "recurrences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"interval" "repeat_interval" NOT NULL,
	"start_date" date NOT NULL,
	"occurrence_count" integer NOT NULL,
	"next_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "settlements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" "settlement_status" NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"claim_token" text NOT NULL,
	"claimed_by_id" uuid,
	CONSTRAINT "guests_claim_token_unique" UNIQUE("claim_token")
);
--> statement-breakpoint
CREATE TABLE "imported_routes" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"polylines" jsonb NOT NULL,
	"waypoints" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"target_group_id" uuid,
	"token" text NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invites_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "location_pings" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"speed" double precision,
	"altitude_m" double precision,
	"battery_level" double precision,
	"mode" "tracking_mode" NOT NULL,
	"is_stationary" boolean NOT NULL,
	CONSTRAINT "location_pings_event_id_user_id_at_pk" PRIMARY KEY("event_id","user_id","at")
);
--> statement-breakpoint
CREATE TABLE "member_locations" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sharing_changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"mode" "tracking_mode" DEFAULT 'walk' NOT NULL,
	"session_id" uuid,
	"latest_ping" jsonb,
	"trail_deleted_at" timestamp (3) with time zone,
	CONSTRAINT "member_locations_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "trail_chunks" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"segments" jsonb,
	CONSTRAINT "trail_chunks_event_id_user_id_chunk_index_pk" PRIMARY KEY("event_id","user_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" "media_purpose" NOT NULL,
	"event_id" uuid,
	"status" "media_status" DEFAULT 'pending' NOT NULL,
	"chat_id" uuid,
	"declared_mime" text NOT NULL,
	"declared_properties" jsonb,
	"object_key" uuid,
	"metadata" jsonb,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"message_text" text NOT NULL,
	"media_key" uuid,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"resolver_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admin_areas" (
	"id" integer PRIMARY KEY NOT NULL,
	"district" text,
	"region" text,
	"country" text NOT NULL,
	"country_code" text NOT NULL,
	"search_words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "data_imports" (
	"name" text PRIMARY KEY NOT NULL,
	"checksum" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_names" (
	"name" text NOT NULL,
	"place_id" integer NOT NULL,
	"kind" "place_name_kind" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"admin_area_id" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"timezone" text NOT NULL,
	"population" integer NOT NULL,
	"importance" real NOT NULL,
	"fame" real NOT NULL,
	"is_suburb" boolean NOT NULL,
	"elevation_m" smallint NOT NULL,
	"relief_m" smallint NOT NULL,
	"coast_distance_km" smallint,
	"lake_distance_km" smallint,
	"desert_distance_km" smallint
);
--> statement-breakpoint
CREATE TABLE "agenda_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"day_index" integer NOT NULL,
	"item_index" integer NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"title" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"day_index" integer NOT NULL,
	"day_offset" integer NOT NULL,
	"start_time" text NOT NULL,
	"notes" text NOT NULL,
	"stops" jsonb NOT NULL,
	"legs" jsonb NOT NULL,
	"distance_m" integer NOT NULL,
	CONSTRAINT "plan_days_event_day_unique" UNIQUE("event_id","day_index")
);
--> statement-breakpoint
CREATE TABLE "sos_alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"position_at" timestamp (3) with time zone,
	"message_id" uuid,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sos_responses" (
	"sos_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sos_responses_sos_id_user_id_pk" PRIMARY KEY("sos_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_key" uuid,
	"home_city" text,
	"home_place" jsonb,
	"phone" text,
	"email" text,
	"verification" "verification_status" DEFAULT 'none' NOT NULL,
	"is_staff" boolean DEFAULT false NOT NULL,
	"is_placeholder" boolean DEFAULT false NOT NULL,
	"notification_settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verification_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"legal_name" text NOT NULL,
	"payout_note" text NOT NULL,
	"document_key" uuid NOT NULL,
	"status" "verification_status" DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"decider_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_members" ADD CONSTRAINT "call_members_event_id_calls_event_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."calls"("event_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_members" ADD CONSTRAINT "call_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_members" ADD CONSTRAINT "call_members_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_mutes" ADD CONSTRAINT "chat_mutes_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_mutes" ADD CONSTRAINT "chat_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_parent_chat_id_chats_id_fk" FOREIGN KEY ("parent_chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_totals" ADD CONSTRAINT "ledger_totals_participant_fk" FOREIGN KEY ("event_id","user_id") REFERENCES "public"."participants"("event_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrences" ADD CONSTRAINT "recurrences_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guests" ADD CONSTRAINT "guests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guests" ADD CONSTRAINT "guests_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guests" ADD CONSTRAINT "guests_claimed_by_id_users_id_fk" FOREIGN KEY ("claimed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_routes" ADD CONSTRAINT "imported_routes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_target_group_id_groups_id_fk" FOREIGN KEY ("target_group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_member_fk" FOREIGN KEY ("event_id","user_id") REFERENCES "public"."member_locations"("event_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_locations" ADD CONSTRAINT "member_locations_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_locations" ADD CONSTRAINT "member_locations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_chunks" ADD CONSTRAINT "trail_chunks_member_fk" FOREIGN KEY ("event_id","user_id") REFERENCES "public"."member_locations"("event_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_resolver_id_users_id_fk" FOREIGN KEY ("resolver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agenda_items" ADD CONSTRAINT "agenda_items_day_fk" FOREIGN KEY ("event_id","day_index") REFERENCES "public"."plan_days"("event_id","day_index") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_days" ADD CONSTRAINT "plan_days_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_alerts" ADD CONSTRAINT "sos_alerts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_alerts" ADD CONSTRAINT "sos_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_responses" ADD CONSTRAINT "sos_responses_sos_id_sos_alerts_id_fk" FOREIGN KEY ("sos_id") REFERENCES "public"."sos_alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_responses" ADD CONSTRAINT "sos_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_decider_id_users_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "social_identities_user_id_index" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_mutes_user_id_index" ON "chat_mutes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chats_event_id_index" ON "chats" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "chats_parent_chat_id_index" ON "chats" USING btree ("parent_chat_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_chat_id_sequence_index" ON "messages" USING btree ("chat_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_chat_id_revision_index" ON "messages" USING btree ("chat_id","revision");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_album_index" ON "messages" USING btree ("chat_id","sent_at") WHERE media is not null;--> statement-breakpoint
CREATE INDEX "messages_pinned_index" ON "messages" USING btree ("chat_id","sequence") WHERE is_pinned;--> statement-breakpoint
CREATE INDEX "read_markers_user_id_index" ON "read_markers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "participants_user_id_index" ON "participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "participants_active_index" ON "participants" USING btree ("event_id","join_index","user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "expenses_list_index" ON "expenses" USING btree ("event_id","date","sequence");--> statement-breakpoint
CREATE INDEX "expenses_recurrence_index" ON "expenses" USING btree ("recurrence_id","sequence") WHERE recurrence_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_totals_user_index" ON "ledger_totals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recurrences_event_index" ON "recurrences" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "recurrences_due_index" ON "recurrences" USING btree ("next_date");--> statement-breakpoint
CREATE INDEX "settlements_event_index" ON "settlements" USING btree ("event_id","status");--> statement-breakpoint
CREATE INDEX "settlements_open_index" ON "settlements" USING btree ("event_id") WHERE status <> 'confirmed' and withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "group_members_user_id_index" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "groups_owner_id_index" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "guests_event_index" ON "guests" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "invites_event_id_index" ON "invites" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "invites_author_id_index" ON "invites" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "invites_target_group_id_index" ON "invites" USING btree ("target_group_id");--> statement-breakpoint
CREATE INDEX "member_locations_user_id_index" ON "member_locations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_event_id_index" ON "media" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("message_id","reporter_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_message_id_index" ON "reports" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_media_key_index" ON "reports" USING btree ("media_key");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "place_names_prefix_index" ON "place_names" USING btree ("name" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "place_names_trigram_index" ON "place_names" USING gin ("name" gin_trgm_ops) WHERE kind = 'primary' and place_id <= 40000;--> statement-breakpoint
CREATE INDEX "places_position_index" ON "places" USING gist (point("lng", "lat"));--> statement-breakpoint
CREATE INDEX "agenda_items_event_id_day_index_index" ON "agenda_items" USING btree ("event_id","day_index");--> statement-breakpoint
CREATE INDEX "sos_alerts_event_id_resolved_at_index" ON "sos_alerts" USING btree ("event_id","resolved_at");--> statement-breakpoint
CREATE INDEX "sos_alerts_user_id_index" ON "sos_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sos_responses_user_id_index" ON "sos_responses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verification_requests_user_id_index" ON "verification_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verification_requests_status_created_at_index" ON "verification_requests" USING btree ("status","created_at");