telemetry: 'off'
apis:
  server:
    root: docs/openapi.json
extends:
  - recommended-strict
rules:
  # The project grants no licence.
  info-license: 'off'
  info-license-strict: 'off'
