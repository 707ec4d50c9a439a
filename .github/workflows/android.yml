name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: android-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17

      - uses: gradle/actions/setup-gradle@v5

      - run: npm ci

      # Without the secret, PEGBOARD_KEYSTORE_PATH stays unset and the APK is unsigned.
      - name: Decode the keystore
        env:
          KEYSTORE_BASE64: ${{ secrets.PEGBOARD_KEYSTORE_BASE64 }}
        run: |
          if [[ -n "$KEYSTORE_BASE64" ]]; then
            base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/upload.keystore"
            echo "PEGBOARD_KEYSTORE_PATH=$RUNNER_TEMP/upload.keystore" >> "$GITHUB_ENV"
          fi

      # Each further architecture would compile the libraries' C++ again.
      - name: Test widgetcore and build the release APK
        working-directory: android
        env:
          PEGBOARD_KEYSTORE_PASSWORD: ${{ secrets.PEGBOARD_KEYSTORE_PASSWORD }}
          PEGBOARD_KEY_ALIAS: ${{ secrets.PEGBOARD_KEY_ALIAS }}
          PEGBOARD_KEY_PASSWORD: ${{ secrets.PEGBOARD_KEY_PASSWORD }}
        run: ./gradlew :widgetcore:test :app:assembleRelease -PreactNativeArchitectures=arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: pegboard-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error

  # No other job depends on this one, so a failing emulator cannot block the build.
  instrumented-tests:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    strategy:
      fail-fast: false
      matrix:
        api-level: [26, 35]
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17

      - uses: gradle/actions/setup-gradle@v5

      - run: npm ci

      - name: Let the emulator use KVM
        run: sudo chmod 666 /dev/kvm

      - uses: reactivecircus/android-emulator-runner@v2
        with:
          api-level: ${{ matrix.api-level }}
          arch: x86_64
          profile: pixel
          working-directory: android
          script: ./gradlew :app:connectedDebugAndroidTest -PreactNativeArchitectures=x86_64
