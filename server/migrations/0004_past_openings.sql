CREATE TABLE "past_openings" (
	"last_shift" date PRIMARY KEY NOT NULL,
	"open_time" text NOT NULL
);
