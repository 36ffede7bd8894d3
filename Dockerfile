# The real shop. This file has never been built: see docs/operating.md.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/jaw-shop
RUN tar -xzf /tmp/jaw-shop-*.tgz --strip-components=1 \
  && cp /source/package-lock.json . \
  && npm ci --omit=dev --ignore-scripts \
  && chmod +x dist/server/cli.js

FROM node:22-bookworm-slim
COPY --from=build /opt/jaw-shop /opt/jaw-shop
RUN ln -s /opt/jaw-shop/dist/server/cli.js /usr/local/bin/jaw-shop && install -d -o node -g node /data
USER node
WORKDIR /data
ENV NODE_ENV=production DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["jaw-shop", "serve"]
