#!/bin/sh
# Xcode build phase: only a debug build may reach Metro and a development server over HTTP.
set -e

[ "$CONFIGURATION" = Release ] || exit 0

/usr/libexec/PlistBuddy \
  -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
