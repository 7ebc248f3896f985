#!/bin/sh
# Build phase: stops a release build that has no usable server address.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

# The associated domain is the URL's last path component, so the host must end it.
server_url="${EXPO_PUBLIC_SERVER_URL:-}"
if ! printf '%s\n' "$server_url" | LC_ALL=C grep -Eqx 'https://[a-z0-9-]+(\.[a-z0-9-]+)+'; then
  echo "error: EXPO_PUBLIC_SERVER_URL must be https://HOST in lower case, with no port, path or trailing slash; got '$server_url'. See docs/releasing.md." >&2
  exit 1
fi
