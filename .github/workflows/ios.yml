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
    runs-on: macos-26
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
