# Not yet built: check it before relying on it. From the repository's root:
#   docker build -f backend/Dockerfile -t sincewe-server .

FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json tsconfig.base.json ./
COPY protocol/package.json protocol/
COPY backend/package.json backend/
RUN npm ci --workspace backend --workspace protocol --omit dev --ignore-scripts \
  && npm cache clean --force

COPY protocol protocol
COPY backend backend
COPY migrations migrations
COPY frontend/assets/fonts frontend/assets/fonts

USER node
WORKDIR /app/backend
EXPOSE 4000
CMD ["node", "--import", "tsx", "src/main.ts"]
