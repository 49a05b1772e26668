FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && mkdir /package && npm pack --pack-destination /package

FROM node:20-bookworm-slim
RUN --mount=from=build,source=/package,target=/package \
    npm install --global /package/*.tgz && npm cache clean --force && install -d -o node /data
USER node
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
ENTRYPOINT ["oversize-nav"]
CMD ["serve"]
