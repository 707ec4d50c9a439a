name: iOS

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ios-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    strategy:
      fail-fast: false
      matrix:
        # Their default Xcode versions are 26 and 27.
        runner: [macos-26, xcode-27]
    runs-on: ${{ matrix.runner }}
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true

      - run: npm ci

      - run: bundle exec pod install
        working-directory: ios

      # The scheme builds the widget extension as a dependency of the app.
      - name: Build the app and the widget, unsigned
        run: >-
          xcodebuild build -quiet
          -workspace ios/Pegboard.xcworkspace
          -scheme Pegboard
          -configuration Release
          -destination generic/platform=iOS
          CODE_SIGNING_ALLOWED=NO

      - name: Test WidgetCore against Apple's Foundation
        run: swift test --package-path ios/WidgetCore

  storekit:
    runs-on: macos-26
    timeout-minutes: 30
    env:
      # SKTestSession cannot load its configuration in the simulators of Xcode 26.4 and later 26.x.
      DEVELOPER_DIR: /Applications/Xcode_26.2.app/Contents/Developer
    steps:
      - uses: actions/checkout@v5

      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true

      - run: bundle exec ruby ios/StoreKitTests/generate_project.rb

      - name: Buy, approve, refund and restore with StoreKit Testing
        run: >-
          xcodebuild test
          -project build/StoreKitTests.xcodeproj
          -scheme StoreKitTests
          -destination 'platform=iOS Simulator,name=iPhone 17,OS=26.2'
