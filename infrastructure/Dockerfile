# Build from the project's root: docker build -f infrastructure/Dockerfile .
FROM node:22-bookworm-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY contract/package.json contract/
COPY backend/package.json backend/

FROM manifests AS build
RUN npm ci --workspace backend --ignore-scripts --no-audit
COPY tsconfig.base.json ./
COPY contract contract/
COPY backend backend/
RUN npm run build

FROM manifests AS server
RUN npm ci --workspace backend --omit dev --ignore-scripts --no-audit --cache .npm && rm -r .npm
COPY backend/migrations backend/migrations/
COPY --from=build /app/backend/dist backend/dist/
RUN install -d -o node -g node /data/media
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
USER node
EXPOSE 4000
HEALTHCHECK --interval=5s --timeout=3s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]
