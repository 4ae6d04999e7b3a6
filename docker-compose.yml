# PostgreSQL and Redis for development. They accept connections from this computer only.
services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_HOST_AUTH_METHOD: trust
    ports:
      - '127.0.0.1:5432:5432'
    volumes:
      - postgres-data:/var/lib/postgresql/data

  redis:
    image: redis:7
    ports:
      - '127.0.0.1:6379:6379'

volumes:
  postgres-data:
