#!/bin/sh
# Xcode build phase: stops a release build whose environment is incomplete.
set -e

[ "$CONFIGURATION" = Release ] || exit 0

case "$API_BASE_URL" in
  https://?*) ;;
  *)
    echo "error: A release build needs an https address in the environment variable API_BASE_URL, not '$API_BASE_URL'. See docs/releasing.md." >&2
    exit 1
    ;;
esac

if [ "$PLATFORM_NAME" = iphoneos ] && [ -z "$DEVELOPMENT_TEAM" ]; then
  echo "error: A release build needs the signing team in the environment variable APPLE_TEAM_ID. See docs/releasing.md." >&2
  exit 1
fi
