#!/bin/bash
# An Xcode build phase. It runs after Xcode has processed Info.plist.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

# Defines NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$NODE_BINARY" --import tsx "$SRCROOT/../scripts/checkReleaseSettings.ts" ios

# Only debug builds use cleartext, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
