import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse, parseOpenStep } from 'plist';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '#domain/languages';
import { APP_ID, inPhoneCode, NATIVE_SETTINGS, read } from './sources.ts';

const plist = (name: string): any => parse(read(`ios/HaircutSalon/${name}`));

const info = plist('Info.plist');
const delegate = read('ios/HaircutSalon/AppDelegate.swift');
const scene = read('ios/HaircutSalon/SceneDelegate.swift');
const { objects } = parseOpenStep(read('ios/HaircutSalon.xcodeproj/project.pbxproj')) as any;
const ofKind = (isa: string): any[] => Object.values<any>(objects).filter((object) => object.isa === isa);
const appSettings = ofKind('XCBuildConfiguration')
  .map(({ buildSettings }) => buildSettings)
  .filter(({ INFOPLIST_FILE }) => INFOPLIST_FILE);
const filesOf = (phase: string): any[] => ofKind(phase)[0].files.map((id) => objects[objects[id].fileRef]);
const resources = filesOf('PBXResourcesBuildPhase').flatMap(({ path }) => path ?? []);

test.each(LANGUAGES)('the name and each purpose string are packaged in %s', (language) => {
  const [variants] = filesOf('PBXResourcesBuildPhase').filter(({ isa }) => isa === 'PBXVariantGroup');
  const { path } = variants.children.map((id) => objects[id]).find(({ name }) => name === language);
  const texts = Object.fromEntries(
    [...read(`ios/${path}`).matchAll(/^"(.+)" = "(.+)";$/gm)].map((line) => line.slice(1)),
  );
  const english = Object.entries(info).filter(([key]) => /UsageDescription$|DisplayName$/.test(key));
  expect(Object.keys(texts)).toEqual(english.map(([key]) => key));
  for (const [key, text] of english) expect(texts[key] === text).toBe(language === 'en');
  expect(ofKind('PBXProject')[0].knownRegions).toContain(language);
});

test('sign-in links and push are entitled in both configurations, and links reach React Native', () => {
  expect(plist('HaircutSalon.entitlements')).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:$(FIREBASE_PROJECT_ID).firebaseapp.com'],
  });
  const expected = expect.objectContaining({
    CODE_SIGN_ENTITLEMENTS: 'HaircutSalon/HaircutSalon.entitlements',
    PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
  });
  expect(appSettings).toEqual([expected, expected]);
  expect(scene).toContain('RCTLinkingManager.application(UIApplication.shared, continue: userActivity');
  // From cold, React Native looks for the link under this key.
  expect(read('node_modules/react-native/Libraries/LinkingIOS/RCTLinkingManager.mm')).toContain(
    'launchOptions[UIApplicationLaunchOptionsURLKey]',
  );
  expect(scene).toContain('launchOptions[UIApplication.LaunchOptionsKey.url.rawValue] = url');
});

test('a scene makes the window, and the app delegate keeps it for Messaging', () => {
  const [configuration] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = configuration.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(scene).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
  expect(filesOf('PBXSourcesBuildPhase').map(({ name }) => name)).toEqual(['AppDelegate.swift', `${name}.swift`]);
  expect(scene).toMatch(/window = UIWindow\(windowScene: windowScene\)\s+app.window = window/);
  expect(delegate).toContain('var window: UIWindow?');
  expect(delegate).not.toContain('UIWindow(');
});

test('the fonts, the launch screen and the privacy manifest are packaged', () => {
  const font = `${inPhoneCode(/DISPLAY_FONT = '([^']+)'/)}.ttf`;
  expect(info.UIAppFonts).toEqual([font, `${inPhoneCode(/from 'react-native-vector-icons\/([A-Z]\w+)'/)}.ttf`]);
  expect(resources).toEqual(expect.arrayContaining([`../assets/fonts/${font}`, 'HaircutSalon/PrivacyInfo.xcprivacy']));
  expect(resources.filter((path) => !existsSync(`ios/${path}`) && path !== 'GoogleService-Info.plist')).toEqual([]);
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(existsSync(`ios/HaircutSalon/Images.xcassets/${UIColorName}.colorset`)).toBe(true);
  expect(existsSync(`ios/HaircutSalon/Images.xcassets/${UIImageName}.imageset`)).toBe(true);
  expect(plist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test('the guide’s answers to the privacy forms are those of the privacy manifest', () => {
  const rows = [...read('docs/phone-builds.md').matchAll(/^\|[^|]+\|([^|]+)\|[^|]+\| (Yes|No) +\|$/gm)];
  expect(
    rows.map(([, type, linked]) => [`NSPrivacyCollectedDataType${type!.replaceAll(' ', '')}`, linked === 'Yes']),
  ).toEqual(
    plist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes.map((data) => [
      data.NSPrivacyCollectedDataType,
      data.NSPrivacyCollectedDataTypeLinked,
    ]),
  );
});

test('keys go from the example file through Info.plist to the props that the app expects', () => {
  const example = read('ios/Keys.example.xcconfig');
  for (const value of [info.ApiHost, info.DemoHost, info.MapsApiKey, info.bugsnag.apiKey]) {
    expect(example).toMatch(new RegExp(`^${/^\$\((\w+)\)$/.exec(value)![1]} =$`, 'm'));
  }
  for (const [, key] of delegate.matchAll(/info\["(\w+)"\]/g)) expect(info).toHaveProperty(key!);
  expect([...delegate.matchAll(/^ +"(\w+)": /gm)].map(([, name]) => name)).toEqual(NATIVE_SETTINGS);
});

test('only a debug build is given the demo, and none may load plain HTTP from the internet', () => {
  expect(delegate.replace(/#if DEBUG[^#]*#else/g, '')).not.toContain('DemoHost');
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

describe.skipIf(process.platform === 'win32')('the first build phase', () => {
  const FILES = {
    'Keys.xcconfig': '',
    'Podfile.lock': 'VisionCameraBarcodeScanner',
    'GoogleService-Info.plist': '<string>salon-1</string>',
  };
  const KEYS = {
    CONFIGURATION: 'Release',
    PLATFORM_NAME: 'iphoneos',
    API_HOST: 'api.example.com',
    FIREBASE_PROJECT_ID: 'salon-1',
  };

  function build(keys: object, without?: string) {
    const SRCROOT = mkdtempSync(join(tmpdir(), 'salon-ios-'));
    for (const [name, text] of Object.entries(FILES)) if (name !== without) writeFileSync(join(SRCROOT, name), text);
    const env = { PATH: process.env.PATH, SRCROOT, ...KEYS, ...keys };
    const { status, stderr } = spawnSync('/bin/sh', ['ios/check-keys.sh'], { env, encoding: 'utf8' });
    rmSync(SRCROOT, { recursive: true });
    return { status, stderr };
  }

  test('is the key check', () => {
    expect(objects[ofKind('PBXNativeTarget')[0].buildPhases[0]].shellScript).toContain('check-keys.sh');
  });

  test('passes with the keys, and for a debug build with the demo alone', () => {
    expect(build({})).toEqual({ status: 0, stderr: '' });
    expect(build({ CONFIGURATION: 'Debug', API_HOST: '', DEMO_HOST: 'localhost:3000' }).status).toBe(0);
  });

  test.each([
    [{}, 'Keys.xcconfig', 'Copy ios/Keys.example.xcconfig'],
    [{}, 'GoogleService-Info.plist', 'Download GoogleService-Info.plist'],
    [{ API_HOST: '', DEMO_HOST: 'localhost:3000' }, undefined, 'Set API_HOST'],
    [{}, 'Podfile.lock', 'without IOS_SIMULATOR'],
    [{ API_HOST: 'http:' }, undefined, 'without a scheme'],
    [{ FIREBASE_PROJECT_ID: '' }, undefined, 'Set FIREBASE_PROJECT_ID'],
    [{ FIREBASE_PROJECT_ID: 'other' }, undefined, 'is not the project of'],
  ])('stops with %o and without %s', (keys, without, message) => {
    expect(build(keys, without)).toEqual({ status: 1, stderr: expect.stringContaining(message) });
  });
});
