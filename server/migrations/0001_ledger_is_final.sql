CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'balance entries are never edited';
END $$;
--> statement-breakpoint
CREATE TRIGGER balance_entries_final BEFORE UPDATE OR DELETE ON balance_entries
FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
