#!/bin/sh
# Build phase: allows cleartext HTTP to local hosts in Debug, and requires an HTTPS API otherwise.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

case "${ACLARA_API_URL:-}" in
  https://*) ;;
  *)
    echo "error: ACLARA_API_URL must be an https:// address. See docs/phone-builds.md."
    exit 1
    ;;
esac
