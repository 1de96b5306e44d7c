#!/usr/bin/env bash
# The phone build steps that need no SDK: autolinking, codegen, release bundles, Hermes bytecode.
set -euo pipefail

output_directory=out/native
rm -rf "$output_directory"
mkdir -p "$output_directory"

case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

npx react-native config > "$output_directory/autolinking.json"
npx react-native codegen --platform all --outputPath "$output_directory/codegen" > "$output_directory/codegen.log"

for platform in android ios; do
  bundle_path="$output_directory/$platform.js"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
    --assets-dest "$output_directory/$platform"
  "$hermesc" -O -w -emit-binary -out "$output_directory/$platform.hbc" "$bundle_path"
done

node -r @babel/register scripts/checkBundles.js "$output_directory"
