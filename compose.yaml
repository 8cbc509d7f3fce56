# Put POSTGRES_PASSWORD (from `openssl rand -hex 24`) and any other setting in a
# file named .env beside this one, then run `docker compose up -d`.
# `docker compose logs app` shows the set-up link.
services:
  app:
    build: .
    init: true
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    # Loopback only: phones reach it through an HTTPS proxy on this host.
    ports:
      - '127.0.0.1:8080:8080'
    environment:
      DATABASE_URL: postgres://wasteops:${POSTGRES_PASSWORD:?set it in .env}@database/wasteops
      PUBLIC_URL: ${PUBLIC_URL:-http://127.0.0.1:8080}
      TRUST_PROXY:
      SMTP_URL:
      MAIL_FROM:
      MAP_TILE_URL:
      MAP_ATTRIBUTION:
      LOG_LEVEL:

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: wasteops
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username wasteops
      interval: 5s
      retries: 12

volumes:
  database:
