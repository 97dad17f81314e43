#!/bin/sh
# Xcode's first build phase: stops the build with the name of what is missing.

stop() {
  echo "error: $1 See docs/phone-builds.md." >&2
  exit 1
}

[ -f "$SRCROOT/Keys.xcconfig" ] || stop "Copy ios/Keys.example.xcconfig to ios/Keys.xcconfig and fill it in."
[ -f "$SRCROOT/GoogleService-Info.plist" ] || stop "Download GoogleService-Info.plist from the Firebase console into ios/."

# An xcconfig file reads // as a comment, which leaves a scheme's colon at the end.
case "$API_HOST $DEMO_HOST " in
  *": "* | *://*) stop "Give API_HOST and DEMO_HOST in ios/Keys.xcconfig without a scheme." ;;
esac
if [ -z "$API_HOST" ] && { [ "$CONFIGURATION" != Debug ] || [ -z "$DEMO_HOST" ]; }; then
  stop "Set API_HOST in ios/Keys.xcconfig."
fi

# A simulator's pods leave the scanner out, and on a phone the Scan screen would crash.
if [ "$PLATFORM_NAME" = iphoneos ] && ! grep -qs VisionCameraBarcodeScanner "$SRCROOT/Podfile.lock"; then
  stop "Run pod install again without IOS_SIMULATOR."
fi

[ -n "$FIREBASE_PROJECT_ID" ] || stop "Set FIREBASE_PROJECT_ID in ios/Keys.xcconfig."
grep -qF "<string>$FIREBASE_PROJECT_ID</string>" "$SRCROOT/GoogleService-Info.plist" ||
  stop "FIREBASE_PROJECT_ID in ios/Keys.xcconfig is not the project of GoogleService-Info.plist."
