# The host that phones, operators and cars connect to.
name: hvilina

services:
  nginx:
    image: nginx:1.28
    restart: unless-stopped
    network_mode: host
    volumes:
      - /etc/hvilina/nginx/hvilina.conf:/etc/nginx/conf.d/default.conf:ro
      - /etc/hvilina/nginx:/etc/hvilina/nginx:ro

  mosquitto:
    image: eclipse-mosquitto:2.0
    command: mosquitto -c /etc/hvilina/mosquitto/mosquitto.conf
    restart: unless-stopped
    network_mode: host
    ulimits:
      nofile: 65536
    volumes:
      - /etc/hvilina/mosquitto:/etc/hvilina/mosquitto:ro
