name: iOS build

on:
  push:
    branches: [main]
    tags: ['v*']
  workflow_dispatch:

concurrency:
  group: ios-${{ github.ref }}
  cancel-in-progress: true

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: ./.github/actions/setup-project
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true

      - name: Install the pods
        working-directory: ios
        run: bundle exec pod install

      - name: Build an unsigned archive
        run: |
          xcodebuild archive \
            -workspace ios/Chalkwhistle.xcworkspace \
            -scheme Chalkwhistle \
            -destination generic/platform=iOS \
            -archivePath build/Chalkwhistle.xcarchive \
            CODE_SIGNING_ALLOWED=NO

      # upload-artifact does not preserve file permissions.
      - name: Compress the archive
        run: tar -czf build/Chalkwhistle.xcarchive.tar.gz -C build Chalkwhistle.xcarchive

      - uses: actions/upload-artifact@v4
        with:
          name: chalkwhistle-ios-unsigned
          path: build/Chalkwhistle.xcarchive.tar.gz
          if-no-files-found: error
