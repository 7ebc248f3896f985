#!/bin/sh
# Build phase: lets debug builds reach Metro and the development server over HTTP.
# It edits the built Info.plist, so that the source file carries no exception.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the development server.' "$info_plist"
