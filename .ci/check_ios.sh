#!/usr/bin/env bash
# Checks the iOS code without the iOS SDK. Needs xmllint and a Swift toolchain in SWIFT_ROOT.
set -euo pipefail
cd "$(dirname "$0")/.."

target_directories=(ios/Pegboard ios/PegboardWidget ios/Shared ios/StoreKitTests)

# The scratch path is inside SWIFT_ROOT, so the work tree stays clean.
.ci/run_swift.sh swift test --package-path ios/WidgetCore --scratch-path /tmp/widget-core

# These files import Apple frameworks, so only their syntax can be checked.
find "${target_directories[@]}" -name '*.swift' \
  -exec .ci/run_swift.sh swiftc -parse -parse-as-library -swift-version 5 {} +

.ci/run_swift.sh swift format lint --strict --recursive \
  "${target_directories[@]}" ios/WidgetCore/{Package.swift,Sources,Tests}

find "${target_directories[@]}" ios/Pegboard.xcodeproj \
  \( -name '*.plist' -o -name '*.entitlements' -o -name '*.xcprivacy' -o -name '*.xcscheme' \) \
  -exec xmllint --noout --nonet {} +
