# Two API processes on PostgreSQL and an S3 store, behind HTTPS. See docs/operators.md.
name: oversize-nav

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]

  api:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    deploy: { replicas: 2 }
    environment:
      REGION: ${REGION:-}
      DATABASE_URL: postgres://oversize:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/oversize
      S3_ENDPOINT: http://files:8333
      S3_BUCKET: oversize
      S3_ACCESS_KEY: oversize
      S3_SECRET_KEY: ${S3_SECRET_KEY:?Set S3_SECRET_KEY in .env}
      # No port is published, so only the proxy calls, from a private address.
      TRUST_PROXY: uniquelocal
    # Built regions, and the backup made before each migration.
    volumes: ['data:/data']
    networks: [front, stores]
    depends_on:
      postgres: { condition: service_healthy }
      files: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: oversize
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['postgres:/var/lib/postgresql/data']
    networks: [stores]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U oversize
      interval: 5s
      retries: 20

  files:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    # Only the S3 gateway is open to the other containers. Left to itself, the image takes
    # 1 GB of disk for each of its volumes in advance.
    command: >-
      server -dir=/data -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -volume.max=0
      -master.volumePreallocate=false -master.volumeSizeLimitMB=1024
      -s3 -s3.ip.bind=0.0.0.0 -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: oversize
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_KEY}
    volumes: ['files:/data']
    networks: [stores]
    healthcheck:
      test: wget -q -O /dev/null http://127.0.0.1:8333/healthz
      interval: 5s
      retries: 20

networks:
  front:
  stores: { internal: true }

volumes:
  certificates:
  data:
  postgres:
  files:
