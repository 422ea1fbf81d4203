#!/bin/sh
# Xcode build phase: checks the build configuration and adds the Info.plist keys that depend on it.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
env_file="$SRCROOT/../$ENVFILE"

read_setting() {
  if [ -f "$env_file" ]; then
    sed -n -E "s/^(export +)?$1 *=//p" "$env_file" | tail -n 1 | tr -d "\"' \r"
  fi
}

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development server use HTTP. A release build keeps the default, HTTPS only.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist"
else
  api_url=$(read_setting API_URL)
  case "$api_url" in
    https://*) ;;
    *)
      echo "error: API_URL in $ENVFILE must start with https://, got '$api_url'"
      exit 1
      ;;
  esac
fi

google_client_id=$(read_setting GOOGLE_IOS_CLIENT_ID)
if [ -n "$google_client_id" ]; then
  # Google's SDK raises an exception unless the reversed client id is a URL scheme of the app.
  url_scheme="com.googleusercontent.apps.${google_client_id%%.*}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$url_scheme\"]}]" "$info_plist"
fi
