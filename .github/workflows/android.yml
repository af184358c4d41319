name: Android APK

on:
  push:
    branches: [main]
    tags: ['v*']
  workflow_dispatch:

concurrency:
  group: android-${{ github.ref }}
  cancel-in-progress: true

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      HAS_RELEASE_KEY: ${{ secrets.ANDROID_KEYSTORE_BASE64 != '' }}
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: ./.github/actions/setup-project
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      # Without the signing secrets, the APK is unsigned.
      - name: Decode the release keystore
        if: env.HAS_RELEASE_KEY == 'true'
        env:
          KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
        run: |
          base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/release.keystore"
          echo "ORG_GRADLE_PROJECT_CHALKWHISTLE_STORE_FILE=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"

      - name: Build the release APK
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_CHALKWHISTLE_STORE_PASSWORD: ${{ secrets.ANDROID_STORE_PASSWORD }}
          ORG_GRADLE_PROJECT_CHALKWHISTLE_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_CHALKWHISTLE_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
        run: ./gradlew assembleRelease --no-daemon -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      # The merged manifest also has the permissions of Maven dependencies, which check:release cannot read.
      - name: Check the APK's permissions
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions \
            android/app/build/outputs/apk/release/*.apk > permissions.txt
          if grep -E 'INTERNET|READ_MEDIA' permissions.txt; then
            echo "::error::The APK requests a network or media-read permission"
            exit 1
          fi

      - uses: actions/upload-artifact@v4
        with:
          name: chalkwhistle-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
