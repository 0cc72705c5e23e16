#!/bin/sh
# Xcode build phase: completes the built Info.plist and validates the release settings.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw "$SRCROOT/../package.json")
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development server use plain HTTP on the local network.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true "$info_plist"
  exit 0
fi

case "${EVENDAY_API_URL:-}" in
  https://*) ;;
  *)
    echo "error: EVENDAY_API_URL must be an https:// URL in a release build, received \"${EVENDAY_API_URL:-}\"" >&2
    exit 1
    ;;
esac
