#!/bin/bash
# An Xcode build phase: embeds the JavaScript bundle in a release build. A debug build loads it from Metro.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
elif [[ "$EXPO_PUBLIC_API_URL" != https://* ]]; then
  echo "error: EXPO_PUBLIC_API_URL ('$EXPO_PUBLIC_API_URL') must be an https:// address in a release build" >&2
  exit 1
fi

cd "$SRCROOT/.."
export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
