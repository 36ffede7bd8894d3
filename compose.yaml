# A whole shop on one host: TLS, two server processes and PostgreSQL. It has never been run: see docs/operating.md.
name: jaw-shop

services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${PUBLIC_URL:?Set it in .env} --to shop:3000
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    depends_on: [shop]
    restart: unless-stopped

  shop:
    build: .
    init: true
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: '3000'
      DATA_DIR: /data
      DATABASE_URL: postgres://shop:${POSTGRES_PASSWORD:?Set it in .env}@database/shop
      TRUSTED_PROXIES: &network 172.30.71.0/24
    # The processes share this folder, unless .env names a bucket.
    volumes: ['files:/data']
    deploy:
      replicas: 2
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: shop
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U shop
      interval: 5s
      start_period: 30s
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: *network }]

volumes:
  certificates:
  database:
  files:
