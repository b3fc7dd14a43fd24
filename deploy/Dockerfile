FROM node:24-slim AS build
WORKDIR /opt/hvilina
COPY . .
RUN npm ci --ignore-scripts --workspace backend --workspace admin \
  && npm run build \
  && rm -rf node_modules admin/node_modules \
  && npm ci --ignore-scripts --workspace backend --omit dev

FROM node:24-slim
ENV NODE_ENV=production MALLOC_ARENA_MAX=2
WORKDIR /opt/hvilina
COPY --from=build /opt/hvilina/package.json ./
COPY --from=build /opt/hvilina/node_modules node_modules
COPY --from=build /opt/hvilina/backend backend
COPY --from=build /opt/hvilina/admin/dist admin/dist
RUN install -d -o node -g node -m 700 /var/lib/hvilina
USER node
CMD ["node", "--max-old-space-size=512", "--max-semi-space-size=8", "backend/dist/index.js"]
