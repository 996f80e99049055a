# The context is the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY package.json package-lock.json ./
COPY app/package.json app/
COPY server/package.json server/
COPY packages/domain/package.json packages/domain/
COPY packages/theme/package.json packages/theme/
# No package needs its install script, and this layer is kept until the packages change.
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
# The server is bundled, apart from the root's own dependencies. The lock file still fixes their versions.
RUN npm run build \
  && rm -rf node_modules \
  && npm pkg delete workspaces devDependencies \
  && npm install --ignore-scripts --no-audit --no-fund

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /opt/burger-ordering
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/dist dist
COPY --from=build /source/server/migrations server/migrations
COPY --from=build /source/app/assets/icon.png app/assets/
RUN ln -s /opt/burger-ordering/dist/server/js/cli.js /usr/local/bin/burger-ordering
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["burger-ordering"]
CMD ["serve"]
