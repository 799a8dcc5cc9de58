# PostgreSQL and Redis for development and tests, on loopback, with the default credentials.
services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_PASSWORD: postgres
      POSTGRES_DB: halfsies
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host localhost --username postgres
      interval: 2s
      retries: 15

  redis:
    image: redis:7
    ports:
      - 127.0.0.1:6379:6379

volumes:
  postgres-data:
