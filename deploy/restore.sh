#!/bin/sh
# Loads a backup into the empty database at DATABASE_URL: all of it, or nothing.
set -eu
: "${DATABASE_URL:?is not set}"
file=${1:?Usage: restore FILE}

tables=$(psql --no-psqlrc --tuples-only --no-align --dbname="$DATABASE_URL" \
  --command='select count(*) from pg_stat_user_tables')
if [ "$tables" != 0 ]; then
  echo 'This database is in use. Restore into a new, empty one.' >&2
  exit 1
fi

pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$file"
# An ordinary user would get a warning for each system table.
psql --no-psqlrc --quiet --dbname="$DATABASE_URL" --command='set client_min_messages = error' --command=analyze
echo "Restored $file"
