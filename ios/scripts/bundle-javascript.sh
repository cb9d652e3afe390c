#!/bin/bash
# Xcode build phase: checks the environment and bundles index.js for a release build.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

cd -P "$PROJECT_DIR/.."

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" --import tsx scripts/checkReleaseEnvironment.ts ios
fi

CLI_PATH=$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")
export CLI_PATH PROJECT_ROOT="$PWD" ENTRY_FILE="$PWD/index.js" BUNDLE_COMMAND=export:embed

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
