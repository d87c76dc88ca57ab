// Generates the iOS and Android projects as text, from the template inside the expo package. No SDK is involved.
import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { runInNewContext } from 'node:vm';
import { APP_ICONS } from '~/lib/app-icons';
import { tempFolder } from '../support/temp-folder';

const folder = tempFolder();
const read = (path) => readFileSync(join(folder, path), 'utf8').replace(/>\s+</g, '><');
const all = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);
const ALTERNATES = APP_ICONS.slice(1).map(({ name }) => name);
const RESOURCES = 'android/app/src/main/res';
let manifest;
let application;
let plist;

beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  const command = ['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')];
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...command], { cwd: folder, env });
  manifest = read('android/app/src/main/AndroidManifest.xml');
  application = read('android/app/src/main/java/org/pageextractor/app/MainApplication.kt');
  plist = read('ios/PageExtractor/Info.plist');
}, 600_000);

test.each(['apple', 'android'])('the module that clears sites’ data is linked on %s', async (system) => {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', system, '--json'];
  expect((await promisify(execFile)(process.execPath, command)).stdout).toContain('SiteDataModule');
});

describe('Android', () => {
  test.each(['', ...ALTERNATES])('MainActivity%s is a launcher, a share target and the scheme’s handler', (icon) => {
    const entry = new RegExp(`<activity(?:-alias)? android:name="\\.MainActivity${icon}"(.*?)</activity`).exec(
      manifest,
    )[1];
    const filters = all(entry, /<intent-filter(.*?)<\/intent-filter>/g);
    const withAll = (...parts) => filters.filter((filter) => parts.every((part) => filter.includes(part)));
    expect(entry).toContain('android:exported="true"');
    expect(withAll('action.MAIN', 'category.LAUNCHER')).toHaveLength(1);
    expect(withAll('action.SEND', 'category.DEFAULT', 'mimeType="text/plain"')).toHaveLength(1);
    expect(withAll('action.VIEW', 'category.BROWSABLE', 'scheme="pageextractor"')).not.toEqual([]);
  });

  test('an intent that is replayed from Recents is dropped before any library reads it', () => {
    expect(read('android/app/src/main/java/org/pageextractor/app/MainActivity.kt')).toMatch(
      /fun onCreate.*LAUNCHED_FROM_HISTORY.*setIntent\(.*super\.onCreate\(/s,
    );
  });

  test('a share goes to the running app', () => {
    expect(manifest).toContain('android:launchMode="singleTask"');
  });

  test('http is allowed, and backup and Safe Browsing are off', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="true"');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('"android.webkit.WebView.EnableSafeBrowsing" android:value="false"');
  });

  test('what pages have stored is removed at launch, before anything can open a web view', () => {
    expect(application).toMatch(/super\.onCreate\(\).*getDir\("webview".*deleteRecursively\(\).*loadReactNative\(/s);
  });

  test('it is not removed for a user who stays signed in', () => {
    expect(application).toContain('if (!filesDir.resolve("sign-ins.json").exists()) getDir("webview"');
  });

  test('the screens are not mirrored on a phone whose language runs from right to left', () => {
    expect(manifest).toContain('android:supportsRtl="false"');
  });

  test('no camera, microphone, location or media-read permission is left, not even a library’s', () => {
    const libraries = readdirSync('node_modules')
      .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'));
    const asked = all([manifest, ...libraries].join(), /<uses-permission[^>]*?android\.permission\.(\w+)/g);
    const removed = all(manifest, /permission\.(\w+)" tools:node="remove"/g);
    expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['', ...ALTERNATES.map((name) => `_${name.toLowerCase()}`)])(
    'ic_launcher%s is adaptive and themed',
    (icon) => {
      const layers = all(read(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher${icon}.xml`), /<(\w+) android:drawable/g);
      expect(layers).toEqual(['background', 'foreground', 'monochrome']);
    },
  );

  test('the splash has a light and a dark ground', () => {
    expect(read(`${RESOURCES}/values/colors.xml`)).toContain('"splashscreen_background">#ffffff');
    expect(read(`${RESOURCES}/values-night/colors.xml`)).toContain('"splashscreen_background">#09090b');
  });

  test('the fonts are registered under the names that the styles use', () => {
    expect(all(application, /addCustomFont\(this, "(.*?)"/g)).toEqual(['Inter', 'Source Code Pro']);
    const faces = all(application, /R\.font\.(\w+)/g).flatMap((name) =>
      all(read(`${RESOURCES}/font/${name}.xml`), /<font (.*?)\/>/g),
    );
    expect(all(faces.join(), /fontWeight="(\d+)"/g)).toEqual(['400', '400', '500', '600', '700', '700', '400']);
    for (const file of all(faces.join(), /@font\/(\w+)/g))
      expect(existsSync(join(folder, RESOURCES, `font/${file}.ttf`))).toBe(true);
  });
});

/** The name by which iOS groups a font file: its typographic family (16), or else its plain one (1). */
function familyOf(font) {
  const table = font.readUInt32BE(font.indexOf('name') + 8);
  const names = {};
  for (let index = 0; index < font.readUInt16BE(table + 2); index++) {
    const [, , , id, length, offset] = [0, 2, 4, 6, 8, 10].map((field) =>
      font.readUInt16BE(table + 6 + index * 12 + field),
    );
    const start = table + font.readUInt16BE(table + 4) + offset;
    names[id] = font.toString('latin1', start, start + length).replaceAll('\0', '');
  }
  return names[16] ?? names[1];
}

describe('iOS', () => {
  test('NSAllowsArbitraryLoads is the only transport key', () => {
    expect(plist).toContain('<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>');
  });

  test('it asks only for Face ID, the local network and adding photos, in its own words', () => {
    const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)];
    expect(reasons.map(([, name]) => name)).toEqual(['FaceID', 'LocalNetwork', 'PhotoLibraryAdd']);
    for (const [, , text] of reasons) expect(text).not.toMatch(/PRODUCT_NAME|Expo/);
  });

  test('replies are not cached', () => {
    const delegate = read('ios/PageExtractor/AppDelegate.swift');
    expect(delegate).toMatch(/didFinishLaunchingWithOptions[^}]*URLCache\(memoryCapacity: 0, diskCapacity: 0/);
  });

  test('the library is not open to the Files app', () => {
    expect(plist).not.toMatch(/(UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace)<\/key><true/);
  });

  test('the share extension takes links, pages and text, and can reach the app', () => {
    const rules = all(read('ios/ExtractPage/ShareExtension-Info.plist'), /NSExtensionActivationSupports(\w+)/g);
    expect(rules).toEqual(['WebURLWithMaxCount', 'WebPageWithMaxCount', 'Text']);
    expect(plist).toContain('<key>CFBundleURLSchemes</key><array><string>pageextractor</string>');
    for (const path of ['ExtractPage/ShareExtension', 'PageExtractor/PageExtractor']) {
      expect(read(`ios/${path}.entitlements`)).toContain('<string>group.org.pageextractor.app</string>');
    }
  });

  test('Safari shares the page’s own address, and not its <base>', () => {
    const completionFunction = jest.fn();
    const document = { URL: 'https://a.org/story', baseURI: 'https://cdn.a.org/', querySelectorAll: () => [] };
    const script = `${read('ios/ExtractPage/ShareExtensionPreprocessor.js')}; ExtensionPreprocessingJS.run({ completionFunction })`;
    runInNewContext(script, { document, completionFunction });
    expect(completionFunction.mock.calls).toEqual([[{ baseURI: 'https://a.org/story', meta: '{}' }]]);
  });

  test.each(['AppIcon', ...ALTERNATES])('the icon %s is in the build, with no alpha channel', (name) => {
    const set = `ios/PageExtractor/Images.xcassets/${name}.appiconset`;
    const png = readFileSync(join(folder, set, JSON.parse(read(`${set}/Contents.json`)).images[0].filename));
    const RGB = 2;
    expect({ width: png.readUInt32BE(16), colourType: png[25] }).toEqual({ width: 1024, colourType: RGB });
    expect(read('ios/PageExtractor.xcodeproj/project.pbxproj')).toMatch(new RegExp(`APPICON_NAMES? = [^;]*${name}`));
  });

  test('the font files are listed, and belong to the families that the styles use', () => {
    const paths = all(read('ios/PageExtractor.xcodeproj/project.pbxproj'), /path = "(.*?\.ttf)"/g);
    expect(all(plist, /<string>(\w+\.ttf)</g).sort()).toEqual(paths.map((path) => basename(path)).sort());
    const families = paths.map((path) => familyOf(readFileSync(resolve(folder, 'ios', path))));
    expect(families.sort()).toEqual([...Array(6).fill('Inter'), 'Source Code Pro']);
  });
});
