#!/bin/sh
# An Xcode build phase. Info.plist permits HTTP on the local network in every
# configuration, so a release build is restricted to HTTPS here.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
# As in react-native-config, the last assignment is the one that counts.
api_base_url=$(sed -nE 's/^(export +)?API_BASE_URL *= *//p' "$env_file" | tail -n 1 | tr -d "\"'\r")

case "$api_base_url" in
  https://*) ;;
  *)
    echo "error: API_BASE_URL in $env_file must start with https:// in a release build, got '$api_base_url'" >&2
    exit 1
    ;;
esac
