# Build from the repository root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm-slim AS source
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY mobile/package.json mobile/
COPY dev/package.json dev/
COPY web/package.json web/
COPY packages packages
COPY backend backend

# The root's install script patches a phone library, so both stages skip scripts.
FROM source AS web
COPY web web
COPY mobile/assets/mark.svg mobile/assets/
RUN npm ci --ignore-scripts --workspace web && npm run build

# --legacy-peer-deps leaves out Expo and React Native, which are optional peers of Drizzle.
FROM source
RUN npm ci --ignore-scripts --omit=dev --legacy-peer-deps --workspace backend && npm cache clean --force
COPY --from=web /app/web/dist web/dist
ENV NODE_ENV=production HOST=0.0.0.0
USER node
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/src/server.js"]
