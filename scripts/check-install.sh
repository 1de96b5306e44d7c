#!/usr/bin/env bash
# Installs the server outside the checkout, from its wheel and from its git URL, and uses each copy.
set -euo pipefail

install_directory=$(mktemp -d)
trap 'rm -rf "$install_directory"' EXIT

server/.venv/bin/pip wheel -qq --retries 0 --no-deps --wheel-dir "$install_directory" ./server
python3 -m venv "$install_directory/venv"

for requirement in "$install_directory"/tussock-*.whl "git+file://$PWD#subdirectory=server"; do
  "$install_directory/venv/bin/pip" uninstall -qq -y tussock
  "$install_directory/venv/bin/pip" install -qq --retries 0 "$requirement"
  node -r @babel/register scripts/checkInstalledServer.js "$install_directory/venv/bin/tussock"
done
