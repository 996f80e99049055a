#!/bin/sh
# Saves the database at DATABASE_URL, photos included, as a dated file in FOLDER. The server can keep running.
set -eu
: "${DATABASE_URL:?is not set}"
folder=${1:?Usage: backup FOLDER}
file=$folder/burgers-$(date -u +%Y-%m-%d-%H%M%S).dump

# It holds customers' details.
umask 077
mkdir -p "$folder"

# A backup that was cut short never gets a backup's name.
trap 'rm -f "$file.part"' EXIT
pg_dump --format=custom --file="$file.part" --dbname="$DATABASE_URL"
mv "$file.part" "$file"
echo "$file"
