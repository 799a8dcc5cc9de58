CREATE TYPE "public"."brush" AS ENUM('marker', 'pencil', 'highlighter', 'spray', 'calligraphy', 'neon', 'rainbow', 'airbrush', 'sketchy', 'eraser');--> statement-breakpoint
CREATE TYPE "public"."presence_state" AS ENUM('watching', 'disconnected', 'left');--> statement-breakpoint
CREATE TYPE "public"."room_status" AS ENUM('waiting', 'active', 'closed');--> statement-breakpoint
CREATE TYPE "public"."stroke_status" AS ENUM('drawing', 'done', 'undone');--> statement-breakpoint
CREATE TYPE "public"."zone" AS ENUM('left', 'right');--> statement-breakpoint
CREATE TABLE "bans" (
	"user_id" text NOT NULL,
	"room_code" text NOT NULL,
	CONSTRAINT "bans_user_id_room_code_pk" PRIMARY KEY("user_id","room_code")
);
--> statement-breakpoint
CREATE TABLE "cancellations" (
	"seat_id" uuid PRIMARY KEY NOT NULL,
	"stroke_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"seat_id" uuid NOT NULL,
	"socket_id" text NOT NULL,
	"state" "presence_state" NOT NULL,
	"last_contact_at" timestamp with time zone DEFAULT now() NOT NULL,
	"renewed_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "presences_seat_id_socket_id_pk" PRIMARY KEY("seat_id","socket_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"code" text PRIMARY KEY NOT NULL,
	"status" "room_status" DEFAULT 'waiting' NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"canvas_width" integer DEFAULT 2000 NOT NULL,
	"canvas_height" integer DEFAULT 1400 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_active_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "rooms_code_format" CHECK ("rooms"."code" ~ '^[a-z]+-[a-z]+-[0-9]{2}$')
);
--> statement-breakpoint
CREATE TABLE "saved_colors" (
	"user_id" text NOT NULL,
	"hex" text NOT NULL,
	"added_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "saved_colors_user_id_hex_pk" PRIMARY KEY("user_id","hex"),
	CONSTRAINT "saved_colors_hex_format" CHECK ("saved_colors"."hex" ~ '^#[0-9A-F]{6}$')
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_code" text NOT NULL,
	"zone" "zone" NOT NULL,
	"user_id" text,
	"stroke_count" integer DEFAULT 0 NOT NULL,
	"point_count" integer DEFAULT 0 NOT NULL,
	"joined_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "seats_room_zone_id" UNIQUE("room_code","zone","id"),
	CONSTRAINT "seats_one_per_member" UNIQUE("user_id","room_code")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strokes" (
	"room_code" text NOT NULL,
	"id" uuid NOT NULL,
	"seat_id" uuid NOT NULL,
	"zone" "zone" NOT NULL,
	"brush" "brush" NOT NULL,
	"color" text NOT NULL,
	"size" smallint NOT NULL,
	"opacity" double precision NOT NULL,
	"seed" bigint NOT NULL,
	"points" json NOT NULL,
	"point_count" integer NOT NULL,
	"is_partial" boolean NOT NULL,
	"status" "stroke_status" NOT NULL,
	"seq" integer NOT NULL,
	"paint_order" integer NOT NULL,
	"rev" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "strokes_id_room_code_pk" PRIMARY KEY("id","room_code"),
	CONSTRAINT "strokes_by_rev" UNIQUE("room_code","rev"),
	CONSTRAINT "strokes_color_format" CHECK ("strokes"."color" ~ '^#[0-9A-Fa-f]{6}$'),
	CONSTRAINT "strokes_size_range" CHECK ("strokes"."size" between 1 and 64),
	CONSTRAINT "strokes_opacity_range" CHECK ("strokes"."opacity" between 0 and 1),
	CONSTRAINT "strokes_point_count_range" CHECK ("strokes"."point_count" between 1 and 5000)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_name_length" CHECK (char_length("users"."display_name") between 1 and 40)
);
--> statement-breakpoint
ALTER TABLE "bans" ADD CONSTRAINT "bans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bans" ADD CONSTRAINT "bans_room_code_rooms_code_fk" FOREIGN KEY ("room_code") REFERENCES "public"."rooms"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_seat_id_seats_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."seats"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_seat_id_seats_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."seats"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_colors" ADD CONSTRAINT "saved_colors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_room_code_rooms_code_fk" FOREIGN KEY ("room_code") REFERENCES "public"."rooms"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strokes" ADD CONSTRAINT "strokes_zone_matches_seat" FOREIGN KEY ("room_code","zone","seat_id") REFERENCES "public"."seats"("room_code","zone","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "seats_one_member_per_zone" ON "seats" USING btree ("room_code","zone") WHERE "seats"."user_id" is not null or "seats"."zone" = 'left';--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");