# One backend. Run it on as many hosts as the load needs.
name: hvilina

services:
  backend:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: ../backend/.env
    restart: unless-stopped
    network_mode: host
    read_only: true
    cap_drop: [ALL]
    # A car has 15 seconds to answer a command in flight.
    stop_grace_period: 45s
