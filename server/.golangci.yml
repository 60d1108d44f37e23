version: '2'

run:
  build-tags: [interop, faults]
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - nilerr
    - rowserrcheck
    - sqlclosecheck
    - unconvert
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/server/dev/**', '!**/internal/apptest/**']
          deny:
            - pkg: tidewire/server/dev
              desc: production code must not depend on fakes or fixtures
            - pkg: tidewire/server/internal/apptest
              desc: apptest is for tests
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^time\.Now$
          msg: take business time from clock.Clock
  exclusions:
    generated: strict
    presets: [std-error-handling]
    rules:
      - path: (^dev/|^internal/platform/clock/|_test\.go$)
        linters: [forbidigo]
      # I/O deadlines are compared with the operating system's clock.
      - source: Deadline\(
        linters: [forbidigo]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tidewire/server]
