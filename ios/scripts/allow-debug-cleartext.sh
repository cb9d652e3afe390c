#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the development server over HTTP.
# It edits the built Info.plist, so the source file and release builds have no such exception.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads":true}' "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist_path"
fi
