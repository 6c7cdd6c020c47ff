name: meanwhile

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates.
  logging: { driver: local }

x-server: &server
  <<: *service
  build: { context: .., dockerfile: infrastructure/Dockerfile }
  init: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  stop_grace_period: 30s
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?}
    DATABASE_URL: postgres://meanwhile:${POSTGRES_PASSWORD:?}@postgres/meanwhile
    REDIS_URL: redis://redis
    TURN_URLS: turn:${DOMAIN:?}:3478,turns:${DOMAIN:?}:5349
    TRUSTED_PROXIES: '1'
    # Published nowhere, so only this network and this machine reach it.
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: '9464'
  extra_hosts: ['host.docker.internal:host-gateway']
  volumes: ['media:/data/media', './keys:/etc/keys:ro']
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_healthy }

services:
  server-1: *server
  server-2: *server

  nginx:
    <<: *service
    image: nginx:stable-alpine
    ports: ['443:443']
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./certificates:/etc/certificates:ro
    ulimits: { nofile: 65536 }
    depends_on:
      server-1: { condition: service_healthy }
      server-2: { condition: service_healthy }

  postgres:
    <<: *service
    image: postgres:17
    shm_size: 256mb
    environment:
      POSTGRES_USER: meanwhile
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=meanwhile]
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7-alpine
    # It holds only live events and rate counts, so nothing is saved.
    command: [redis-server, --save, '']
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

  coturn:
    <<: *service
    image: coturn/coturn:4.6
    # The relay uses too many ports to publish one by one.
    network_mode: host
    # It reads the certificate's key as root, and then becomes nobody.
    user: root
    environment:
      TURN_SECRET: ${TURN_SECRET:?}
    # Anyone on this machine can read a command line, so the secret goes into a copy of the settings.
    entrypoint: [sh, -ec]
    command:
      - |
        umask 077
        cat /etc/coturn/turnserver.conf > /run/turnserver.conf
        echo "static-auth-secret=$$TURN_SECRET" >> /run/turnserver.conf
        exec turnserver -c /run/turnserver.conf --proc-user=nobody --proc-group=nogroup \
          --realm=${DOMAIN:?} --external-ip=${PUBLIC_IP:?}
    volumes:
      - ./coturn/turnserver.conf:/etc/coturn/turnserver.conf:ro
      - ./certificates:/etc/certificates:ro

volumes:
  database:
  media:
