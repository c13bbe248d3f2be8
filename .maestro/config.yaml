# These flows have not yet been run on a device. See docs/development.md.
flows:
  - '*.yaml'
  - '!config.yaml'
