FROM node:20-slim AS build
WORKDIR /app
ENV EXPO_NO_TELEMETRY=1
COPY . .
RUN npm ci
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run build

FROM node:20-slim
WORKDIR /app
ENV NODE_ENV=production
COPY package.json package-lock.json .npmrc ./
COPY apps/server/package.json apps/server/
COPY packages/shared/package.json packages/shared/
RUN npm ci --omit=dev --workspace @halfsies/server && npm cache clean --force
COPY apps/server/migrations apps/server/migrations
COPY --from=build /app/apps/server/dist apps/server/dist
COPY --from=build /app/apps/mobile/dist apps/mobile/dist

USER node
EXPOSE 3000
CMD ["node", "--enable-source-maps", "apps/server/dist/main.js"]
