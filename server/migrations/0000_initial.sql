CREATE TABLE "code_sends" (
	"phone" text NOT NULL,
	"address" text NOT NULL,
	"to_new_number" boolean NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"sent_at" timestamp with time zone NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"name" text DEFAULT '' NOT NULL,
	"locale" text DEFAULT 'ar' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"role" text DEFAULT 'customer' NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('customer', 'staff', 'driver')),
	CONSTRAINT "users_phone_until_deleted" CHECK (("users"."phone" is null) = ("users"."deleted_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"line" text DEFAULT '' NOT NULL,
	"building" text DEFAULT '' NOT NULL,
	"floor" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "branch" (
	"id" text PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"open_time" text NOT NULL,
	"close_time" text NOT NULL,
	"is_paused" boolean NOT NULL,
	"is_set_up" boolean NOT NULL,
	"delivery_radius_km" double precision NOT NULL,
	"delivery_fee_halalas" integer NOT NULL,
	"min_order_halalas" integer NOT NULL,
	CONSTRAINT "branch_single" CHECK ("branch"."id" = 'main'),
	CONSTRAINT "branch_amounts" CHECK ("branch"."delivery_fee_halalas" >= 0 and "branch"."min_order_halalas" >= 0),
	CONSTRAINT "branch_paused_until_set_up" CHECK ("branch"."is_set_up" or "branch"."is_paused")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"order_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"from_staff" boolean NOT NULL,
	"body" text NOT NULL,
	"photo_key" text,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"status" text NOT NULL,
	"amount" integer NOT NULL,
	"goods" jsonb,
	"order_id" uuid,
	"action_url" text,
	"failure_code" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "checkouts_status" CHECK ("checkouts"."status" in ('pending', 'succeeded', 'failed')),
	CONSTRAINT "checkouts_failure" CHECK (("checkouts"."status" = 'failed') = ("checkouts"."failure_code" is not null))
);
--> statement-breakpoint
CREATE TABLE "driver_locations" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"heading" double precision NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" uuid,
	"saved_order_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "favourites_userId_itemId_unique" UNIQUE("user_id","item_id"),
	CONSTRAINT "favourites_userId_savedOrderId_unique" UNIQUE("user_id","saved_order_id"),
	CONSTRAINT "favourites_one_thing" CHECK (("favourites"."item_id" is null) <> ("favourites"."saved_order_id" is null))
);
--> statement-breakpoint
CREATE TABLE "group_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"host_id" uuid NOT NULL,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"fulfilment" text NOT NULL,
	"address_id" uuid,
	"order_id" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "group_orders_code_unique" UNIQUE("code"),
	CONSTRAINT "group_orders_status" CHECK ("group_orders"."status" in ('open', 'locked', 'submitted', 'expired', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"frozen" jsonb,
	"payment_id" uuid,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "participants_groupId_userId_unique" UNIQUE("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"audience" text NOT NULL,
	"order_id" uuid,
	"list" "bytea" NOT NULL,
	"detail" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"sort" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"sort" integer NOT NULL,
	"price_halalas" integer DEFAULT 0 NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"sold_out_until" timestamp with time zone,
	"category_id" uuid NOT NULL,
	"desc_ar" text DEFAULT '' NOT NULL,
	"desc_en" text DEFAULT '' NOT NULL,
	"photo_key" text,
	"counts_for_stamp" boolean DEFAULT false NOT NULL,
	"calories" integer,
	"allergens" text[] DEFAULT '{}' NOT NULL,
	"high_salt" boolean DEFAULT false NOT NULL,
	"caffeine_mg" integer,
	"activity_minutes" integer,
	CONSTRAINT "menu_items_price" CHECK ("menu_items"."price_halalas" >= 0)
);
--> statement-breakpoint
CREATE TABLE "option_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"sort" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"min" integer NOT NULL,
	"max" integer NOT NULL,
	CONSTRAINT "option_groups_kind" CHECK ("option_groups"."kind" in ('drink', 'remove', 'extra')),
	CONSTRAINT "option_groups_range" CHECK ("option_groups"."min" between 0 and "option_groups"."max")
);
--> statement-breakpoint
CREATE TABLE "options" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"sort" integer NOT NULL,
	"price_halalas" integer DEFAULT 0 NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"sold_out_until" timestamp with time zone,
	"group_id" uuid NOT NULL,
	CONSTRAINT "options_price" CHECK ("options"."price_halalas" >= 0)
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"title_ar" text NOT NULL,
	"title_en" text NOT NULL,
	"photo_key" text,
	"type" text NOT NULL,
	"value" integer NOT NULL,
	"min_subtotal_halalas" integer DEFAULT 0 NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "offers_value" CHECK ("offers"."value" > 0 and ("offers"."type" = 'fixed' or "offers"."value" <= 100)),
	CONSTRAINT "offers_dates" CHECK ("offers"."starts_at" < "offers"."ends_at")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"participant_id" uuid,
	"person_id" uuid,
	"item_id" uuid NOT NULL,
	"name_ar" text NOT NULL,
	"name_en" text NOT NULL,
	"unit_price" integer NOT NULL,
	"qty" integer NOT NULL,
	"options" jsonb NOT NULL,
	"note" text NOT NULL,
	"line_total" integer NOT NULL,
	"counts_for_stamp" boolean NOT NULL,
	CONSTRAINT "order_lines_order_id_position_pk" PRIMARY KEY("order_id","position"),
	CONSTRAINT "order_lines_amounts" CHECK ("order_lines"."qty" between 1 and 20 and "order_lines"."line_total" >= "order_lines"."unit_price" * "order_lines"."qty")
);
--> statement-breakpoint
CREATE TABLE "order_moves" (
	"order_id" uuid NOT NULL,
	"seq" bigserial NOT NULL,
	"status" text NOT NULL,
	"by_id" uuid,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "order_moves_order_id_status_pk" PRIMARY KEY("order_id","status")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"shift_date" date NOT NULL,
	"number" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"group_id" uuid,
	"guest_ids" uuid[] NOT NULL,
	"fulfilment" text NOT NULL,
	"address_id" uuid,
	"address" jsonb,
	"status" text NOT NULL,
	"recipient_name" text,
	"recipient_phone" text,
	"gift_note" text,
	"offer" jsonb,
	"subtotal" integer NOT NULL,
	"discount" integer NOT NULL,
	"reward_discount" integer NOT NULL,
	"delivery_fee" integer NOT NULL,
	"total" integer NOT NULL,
	"vat" integer NOT NULL,
	"used_stamp_reward" boolean NOT NULL,
	"stamp_effect" text NOT NULL,
	"prep_minutes" integer,
	"promised_at" timestamp with time zone,
	"driver_id" uuid,
	"reject_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "orders_status" CHECK ("orders"."status" in ('placed', 'accepted', 'preparing', 'ready', 'out_for_delivery', 'completed', 'rejected', 'cancelled')),
	CONSTRAINT "orders_total" CHECK ("orders"."discount" between 0 and "orders"."subtotal" and "orders"."total" = "orders"."subtotal" - "orders"."discount" + "orders"."delivery_fee")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text NOT NULL,
	CONSTRAINT "ratings_orderId_unique" UNIQUE("order_id"),
	CONSTRAINT "ratings_stars" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"date" date PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"participant_id" uuid,
	"method" text NOT NULL,
	"amount" integer NOT NULL,
	"refunded" integer NOT NULL,
	"status" text NOT NULL,
	"provider_ref" text,
	"brand" text,
	"last_four" text,
	"decline_code" text,
	"created_at" timestamp with time zone NOT NULL,
	"captured_at" timestamp with time zone,
	CONSTRAINT "payments_method" CHECK ("payments"."method" in ('card', 'mada', 'applepay', 'balance', 'cash')),
	CONSTRAINT "payments_status" CHECK ("payments"."status" in ('pending', 'authorised', 'captured', 'failed', 'refunded')),
	CONSTRAINT "payments_amounts" CHECK ("payments"."amount" > 0 and "payments"."refunded" between 0 and "payments"."amount")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"to" text NOT NULL,
	"status" text NOT NULL,
	"cause" text NOT NULL,
	"reason" text NOT NULL,
	"by_id" uuid,
	"replaced_by_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "refunds_status" CHECK ("refunds"."status" in ('pending', 'succeeded', 'failed')),
	CONSTRAINT "refunds_amount" CHECK ("refunds"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "saved_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"brand" text NOT NULL,
	"last_four" text NOT NULL,
	"month" integer NOT NULL,
	"year" integer NOT NULL,
	"removed_at" timestamp with time zone,
	CONSTRAINT "saved_cards_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"result_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"demo_secret" text,
	"demo_clock_offset" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "installation_single" CHECK ("installation"."only")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "stamp_cards" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"stamps" integer DEFAULT 0 NOT NULL,
	"rewards_available" integer DEFAULT 0 NOT NULL,
	"pass_serial" text,
	CONSTRAINT "stamp_cards_passSerial_unique" UNIQUE("pass_serial"),
	CONSTRAINT "stamp_cards_range" CHECK ("stamp_cards"."stamps" between 0 and 9 and "stamp_cards"."rewards_available" >= 0)
);
--> statement-breakpoint
CREATE TABLE "balance_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount" integer NOT NULL,
	"order_id" uuid,
	"source_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "balance_entries_sourceId_type_unique" UNIQUE("source_id","type"),
	CONSTRAINT "balance_entries_type" CHECK ("balance_entries"."type" in ('topup', 'spend', 'refund', 'returned', 'forfeit')),
	CONSTRAINT "balance_entries_sign" CHECK (sign("balance_entries"."amount") = case when "balance_entries"."type" in ('topup', 'refund') then 1 else -1 end)
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"halalas" integer NOT NULL,
	CONSTRAINT "balances_not_negative" CHECK ("balances"."halalas" >= 0)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD CONSTRAINT "driver_locations_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_item_id_menu_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."menu_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_saved_order_id_orders_id_fk" FOREIGN KEY ("saved_order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_orders" ADD CONSTRAINT "group_orders_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_orders" ADD CONSTRAINT "group_orders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_group_id_group_orders_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "option_groups" ADD CONSTRAINT "option_groups_item_id_menu_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."menu_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "options" ADD CONSTRAINT "options_group_id_option_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."option_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_moves" ADD CONSTRAINT "order_moves_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_moves" ADD CONSTRAINT "order_moves_by_id_users_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_by_id_users_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_cards" ADD CONSTRAINT "saved_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_cards" ADD CONSTRAINT "stamp_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balance_entries" ADD CONSTRAINT "balance_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "code_sends_sent_at_index" ON "code_sends" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "code_sends_phone_index" ON "code_sends" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role") WHERE "users"."role" <> 'customer';--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_order_id_seq_index" ON "chat_messages" USING btree ("order_id","seq");--> statement-breakpoint
CREATE INDEX "chat_messages_seq_index" ON "chat_messages" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "chat_unread" ON "chat_messages" USING btree ("order_id") WHERE "chat_messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "checkouts_pending" ON "checkouts" USING btree ("user_id") WHERE "checkouts"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "group_orders_expires_at_index" ON "group_orders" USING btree ("expires_at") WHERE "group_orders"."status" = 'open';--> statement-breakpoint
CREATE INDEX "participants_user_id_index" ON "participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_created_at_index" ON "photos" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "option_groups_item_id_index" ON "option_groups" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "options_group_id_index" ON "options" USING btree ("group_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_seq_index" ON "orders" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "orders_user_id_seq_index" ON "orders" USING btree ("user_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_number" ON "orders" USING btree ("number","shift_date") WHERE "orders"."number" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_per_group" ON "orders" USING btree ("group_id") WHERE "orders"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_active" ON "orders" USING btree ("seq") WHERE "orders"."status" not in ('completed', 'rejected', 'cancelled');--> statement-breakpoint
CREATE INDEX "orders_guests" ON "orders" USING gin ("guest_ids") WHERE "orders"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_order_id_index" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_user_id_created_at_index" ON "payments" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_captured_at_index" ON "payments" USING btree ("captured_at") WHERE "payments"."captured_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_pending" ON "payments" USING btree ("user_id","method") WHERE "payments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "refunds_payment_id_index" ON "refunds" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "refunds_created_at_index" ON "refunds" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_one_pending" ON "refunds" USING btree ("payment_id") WHERE "refunds"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "saved_cards_user_id_index" ON "saved_cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "balance_entries_user_id_seq_index" ON "balance_entries" USING btree ("user_id","seq");