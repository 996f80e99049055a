# One Linux host. Settings and secrets come from .env, beside this file: see docs/deploying.md.
name: burger-ordering

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-database-url: &database-url
  DATABASE_URL: postgres://burgers:${DATABASE_PASSWORD}@127.0.0.1:5432/${DATABASE_NAME:-burgers}

services:
  database:
    <<: *service
    image: postgres:17-bookworm
    environment:
      <<: *database-url
      POSTGRES_USER: burgers
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set it in deploy/.env}
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - database:/var/lib/postgresql/data
      - ./backups:/backups
      - ./backup.sh:/usr/local/bin/backup:ro
      - ./restore.sh:/usr/local/bin/restore:ro
    shm_size: 256mb
    healthcheck:
      # Over TCP, which stays closed while a new database is being set up.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=burgers]
      interval: 5s
      retries: 12

  server:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    network_mode: host
    env_file: .env
    environment:
      <<: *database-url
      HOST: 127.0.0.1
    volumes:
      - ./keys:/keys:ro
    # Keeps a heavy photo from taking the database's memory.
    mem_limit: 1200m
    read_only: true
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    init: true
    stop_grace_period: 60s
    depends_on:
      database:
        condition: service_healthy

  nginx:
    <<: *service
    image: nginx:1.28-alpine
    # On the host's network it sees customers' own addresses, which Docker's port forwarding can hide.
    network_mode: host
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./tls:/etc/nginx/tls:ro
      - ./acme:/var/www/acme:ro

volumes:
  database:
