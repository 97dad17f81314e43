// Holds the native projects against the sources of the libraries that they link, so that an upgrade shows what it needs.
import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'plist';
import { describe, expect, test } from 'vitest';
import { filesIn, linkedLibraries, textOf } from './libraries.ts';
import { neededOn, read } from './sources.ts';

const libraries = linkedLibraries();
const podfile = read('ios/Podfile');

describe('iOS', () => {
  const minIos = Number(/^MIN_IOS = '([\d.]+)'$/m.exec(podfile)![1]);
  const pods = libraries.map(({ name, root, platforms }) => {
    const podspec = read(platforms.ios!.podspecPath);
    const target = /(?:\bios\.deployment_target\s*=|:ios\s*(?:=>|,)|\bios:)\s*['"]?([\d.]+)/.exec(podspec)?.[1];
    // The rest take React Native's or Firebase's, which are 15.1 and 15.
    return { name, root, podspec, target: Number(target ?? 15.1) };
  });

  test('the app’s target is the highest that a pod asks for', () => {
    expect(minIos).toBe(Math.max(...pods.map(({ target }) => target)));
    const inProject = read('ios/HaircutSalon.xcodeproj/project.pbxproj').matchAll(/DEPLOYMENT_TARGET = ([\d.]+)/g);
    expect(new Set([...inProject].map(([, target]) => Number(target)))).toEqual(new Set([minIos]));
  });

  test('every pod target is raised, since some resource bundles are below what Xcode 27 builds', () => {
    expect(pods.filter(({ podspec, target }) => /resource_bundle/.test(podspec) && target < 15)).not.toEqual([]);
    expect(podfile).toMatch(
      /react_native_post_install[^]*pods_project\.targets[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = MIN_IOS/,
    );
  });

  test('React is built from source, since some frameworks include it in their headers', () => {
    const includeReact = pods.filter(
      ({ root, podspec }) =>
        !podspec.includes('ALLOW_NON_MODULAR') && /#import <React\//.test(textOf(filesIn(root, /\.h$/))),
    );
    expect(includeReact.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['react-native-maps', '@notifee/react-native']),
    );
    expect(podfile).toMatch(/ENV\['RCT_USE_PREBUILT_RNCORE'\] = '0'[^]*use_react_native!/);
  });

  // An upload is refused if the binary refers to one of these, whether or not the app calls it.
  const PURPOSES = {
    NSBluetoothAlwaysUsageDescription: /\bCB(Central|Peripheral)Manager\b/,
    NSCalendarsFullAccessUsageDescription: /\bEKEventStore\b/,
    NSCameraUsageDescription: /\bAVCaptureDevice\b/,
    NSContactsUsageDescription: /\bCNContactStore\b/,
    NSFaceIDUsageDescription: /\bLAContext\b/,
    NSLocationAlwaysAndWhenInUseUsageDescription: /\brequestAlwaysAuthorization\b/,
    NSLocationWhenInUseUsageDescription: /\brequestWhenInUseAuthorization\b/,
    NSMicrophoneUsageDescription: /\(for: \.audio\)|\bAVMediaTypeAudio\b|\brequestRecordPermission\b/,
    NSMotionUsageDescription: /\bCM(MotionActivityManager|Pedometer|SensorRecorder)\b/,
    NSPhotoLibraryAddUsageDescription: /\bUIImageWriteToSavedPhotosAlbum\b/,
    NSPhotoLibraryUsageDescription: /\bPHPhotoLibrary\b/,
    NSSpeechRecognitionUsageDescription: /\bSFSpeechRecognizer\b/,
    NSUserTrackingUsageDescription: /\bATTrackingManager\b/,
  };

  test('there is a purpose string for each guarded API in the libraries, and no other', () => {
    const code = textOf(libraries.flatMap(({ root }) => filesIn(root, /\.(m|mm|swift)$/)));
    const needed = Object.entries(PURPOSES).flatMap(([key, api]) => (api.test(code) ? [key] : []));
    const given = Object.keys(parse(read('ios/HaircutSalon/Info.plist'))).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(given.sort()).toEqual(needed);
    expect(given).toEqual(expect.arrayContaining(neededOn('ios')));
    // With this one, the geolocation library would ask for location at all times.
    expect(given).not.toContain('NSLocationAlwaysUsageDescription');
  });

  test('a simulator build leaves out ML Kit, and nothing else', () => {
    const leftOut = linkedLibraries({ IOS_SIMULATOR: '1' }).filter(({ platforms }) => !platforms.ios);
    const withMlKit = pods.filter(({ podspec }) => podspec.includes('MLKit'));
    expect(leftOut.map(({ name }) => name)).toEqual(withMlKit.map(({ name }) => name));
  });
});

describe('Android', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tag) => tag === 'uses-permission',
  });
  const permissionsIn = (xml: string): any[] => parser.parse(xml).manifest?.['uses-permission'] ?? [];
  const shortName = ({ name }) => name.replace('android.permission.', '');

  function manifestInArchive(path: string): string[] {
    const archive = readFileSync(path);
    // Bugsnag ships an empty file under one name.
    if (archive.toString('latin1', 0, 2) !== 'PK') return [];
    return Object.values(unzipSync(archive, { filter: ({ name }) => name === 'AndroidManifest.xml' })).map((xml) =>
      strFromU8(xml),
    );
  }

  /** Granted at install without a question, and Play asks for no declaration. */
  const HARMLESS = ['ACCESS_WIFI_STATE', 'BROADCAST_CLOSE_SYSTEM_DIALOGS', 'VIBRATE', 'WAKE_LOCK'];

  test('merged with the libraries’ manifests, the app asks for nothing that it does not use', () => {
    const theirs = libraries.flatMap(({ platforms: { android } }) => [
      ...filesIn(android.sourceDir, /AndroidManifest\w*\.xml$/).map(read),
      ...filesIn(android.sourceDir, /\.aar$/).flatMap(manifestInArchive),
    ]);
    const ours = permissionsIn(read('android/app/src/main/AndroidManifest.xml'));
    const removed = ours.filter(({ node }) => node === 'remove').map(shortName);
    const brought = theirs.flatMap(permissionsIn).map(shortName);
    const merged = new Set([...ours.map(shortName), ...brought].filter((name) => !removed.includes(name)));
    expect([...merged].sort()).toEqual([...neededOn('android'), ...HARMLESS].sort());
    expect(brought).toEqual(expect.arrayContaining(removed));
  });

  test('no Kotlin is compiled against firebase-auth, whose metadata is newer than the compiler reads', () => {
    const folders = [...libraries.map(({ platforms }) => platforms.android.sourceDir), 'android/app'];
    const users = folders.flatMap((folder) => {
      const scope = /^\s*(\w+)\W+com\.google\.firebase:firebase-auth\b/m.exec(
        textOf(filesIn(folder, /^build\.gradle/)),
      )?.[1];
      return scope ? [{ scope, kotlinFiles: filesIn(folder, /\.kt$/) }] : [];
    });
    expect(users).toEqual([{ scope: 'implementation', kotlinFiles: [] }]);
  });

  test('Firebase is told to leave the demo’s address alone, which it would point at an emulator’s host', () => {
    const setting = 'android_bypass_emulator_url_remap';
    expect(read('node_modules/@react-native-firebase/auth/lib/index.ts')).toContain(`firebaseJson.${setting}`);
    expect(JSON.parse(read('firebase.json'))['react-native'][setting]).toBe(true);
  });
});
