name: roadlark

x-defaults: &defaults
  restart: unless-stopped
  # Unlike Docker's default driver, this one rotates its files.
  logging: { driver: local }

services:
  database:
    <<: *defaults
    image: postgres:15-bookworm
    shm_size: 256mb
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in deploy/.env}
      ROADLARK_DATABASE_PASSWORD: ${ROADLARK_DATABASE_PASSWORD:?set ROADLARK_DATABASE_PASSWORD in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data
      - ./create-database.sql:/docker-entrypoint-initdb.d/create-database.sql:ro
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=roadlark]
      interval: 5s
      retries: 20

  backend:
    <<: *defaults
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://roadlark@database/roadlark
      # Outside the URL, a password needs no percent-encoding.
      PGPASSWORD: ${ROADLARK_DATABASE_PASSWORD}
      PUBLIC_URL: https://${DOMAIN:?set DOMAIN in deploy/.env}
      TRUSTED_PROXIES: uniquelocal
      OUTBOUND_ALLOWED_HOSTS:
      MESSAGE_RATE_LIMIT:
      DATABASE_POOL_SIZE:
      LOG_LEVEL:
      LLM_BASE_URL:
      LLM_MODEL:
      LLM_API_KEY:
      LLM_TIMEOUT_MS:
      LLM_CONCURRENCY:
      LLM_CONTEXT_TOKENS:
      TRANSCRIPTION_BASE_URL:
      TRANSCRIPTION_MODEL:
      TRANSCRIPTION_API_KEY:

  proxy:
    <<: *defaults
    image: caddy:2
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  database:
  certificates:
