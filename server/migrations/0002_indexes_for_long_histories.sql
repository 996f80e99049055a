DROP INDEX "chat_unread";--> statement-breakpoint
CREATE INDEX "chat_unread_by_staff" ON "chat_messages" USING btree ("order_id") WHERE "chat_messages"."read_at" is null and not "chat_messages"."from_staff";--> statement-breakpoint
CREATE INDEX "photos_order_id_index" ON "photos" USING btree ("order_id") WHERE "photos"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("created_at") WHERE "photos"."audience" = 'owner';--> statement-breakpoint
CREATE INDEX "order_lines_person_id_index" ON "order_lines" USING btree ("person_id") WHERE "order_lines"."person_id" is not null;--> statement-breakpoint
CREATE INDEX "refunds_failed" ON "refunds" USING btree ("payment_id") WHERE "refunds"."status" = 'failed';