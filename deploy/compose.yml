# Everything on one host. POSTGRES_PASSWORD comes from deploy/.env.
name: hvilina

include:
  - compose.edge.yml

services:
  backend:
    extends:
      file: compose.backend.yml
      service: backend
    depends_on:
      postgres:
        condition: service_healthy
    volumes:
      - photos:/var/lib/hvilina

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256m
    environment:
      POSTGRES_USER: hvilina
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in deploy/.env}
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username hvilina
      interval: 5s

volumes:
  database:
  photos:
