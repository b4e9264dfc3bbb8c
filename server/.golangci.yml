version: '2'

run:
  build-tags: [integration, faults]

linters:
  default: standard
  enable: [depguard, errorlint, nilerr, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/server/dev/**', '!**/internal/apitest/**']
          deny:
            - pkg: aclara.mx/server/dev
              desc: stand-ins and sample data are for dev/ and tests only
            - pkg: aclara.mx/server/internal/apitest
              desc: the test harness imports dev/
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
