import path from 'node:path';

import {LANGUAGES} from 'domain/settings';
import {fonts} from 'theme/tokens';

import {exists, filesUnder, read, readJson, xmlElements} from './projectFiles';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const gradle = read('android/app/build.gradle');
const kotlin = name => read(`${MAIN}/java/com/lanetap/app/${name}.kt`);
const {version, dependencies} = readJson('package.json');

/** notifee's core comes prebuilt, so these are from its published source. */
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];

/** Applies the manifests from the lowest priority up, as Gradle's merger does. */
function mergedPermissions(buildType) {
  const manifests = [
    ...Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(exists),
    MANIFEST,
    `android/app/src/${buildType}/AndroidManifest.xml`,
  ];
  const merged = new Set(NOTIFEE_CORE_PERMISSIONS);
  for (const use of manifests.flatMap(file =>
    xmlElements(file, 'uses-permission'),
  )) {
    const name = use['android:name'].replace('android.permission.', '');
    merged[use['tools:node'] === 'remove' ? 'delete' : 'add'](name);
  }
  return [...merged].sort();
}

test('a release keeps only the permissions in use, and debug adds INTERNET', () => {
  const inUse = ['ACCESS_NETWORK_STATE', 'POST_NOTIFICATIONS', 'VIBRATE'];
  expect(mergedPermissions('release')).toEqual(inUse);
  expect(mergedPermissions('debug')).toEqual([...inUse, 'INTERNET'].sort());
});

test('data stays out of cloud backups', () => {
  expect(xmlElements(MANIFEST, 'application')).toMatchObject([
    {'android:allowBackup': 'false'},
  ]);
});

test("the id, version and root component are the app's", () => {
  expect(gradle).toContain('applicationId "com.lanetap.app"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(kotlin('MainActivity')).toContain(
    `getMainComponentName(): String = "${readJson('app.json').name}"`,
  );
});

test.each(['application', 'activity'])(
  "the manifest's %s class exists",
  tag => {
    const [, namespace] = gradle.match(/namespace "(.+)"/);
    const name = xmlElements(MANIFEST, tag)[0]['android:name'].slice(1);
    expect(kotlin(name)).toContain(`package ${namespace}\n`);
    expect(kotlin(name)).toContain(`class ${name} `);
  },
);

test('all XML parses and names only resources that exist', () => {
  const files = filesUnder(MAIN);
  const elements = files
    .filter(file => file.endsWith('.xml'))
    .flatMap(file => xmlElements(file));
  const defined = [
    ...files.map(file =>
      file.replace(/.*\/res\/([a-z]+).*\/(\w+)\..*/, '@$1/$2'),
    ),
    ...elements.map(({tag, name}) => `@${tag}/${name}`),
  ];
  // Names that begin with abc_ belong to AppCompat.
  const named = elements
    .flatMap(Object.values)
    .filter(value => /^@\w+\/(?!abc_)/.test(value));
  const [, smallIcon] = read('src/services/device/notifier.ts').match(
    /smallIcon: '(\w+)'/,
  );

  expect(named).toContain('@mipmap/ic_launcher');
  expect(defined).toEqual(
    expect.arrayContaining([...named, `@drawable/${smallIcon}`]),
  );
});

test("the theme's fonts and the click are packaged", () => {
  const sourceDir = kind =>
    path.join('android/app', gradle.match(`${kind}\\.srcDir "(.+)"`)[1]);
  const needed = [
    ...Object.values(fonts).map(
      font => `${sourceDir('assets')}/fonts/${font}.ttf`,
    ),
    `${sourceDir('res')}/raw/click.wav`,
  ];
  expect(needed.filter(exists)).toEqual(needed);
});

test("the app's languages are declared", () => {
  const locales = xmlElements(`${MAIN}/res/xml/locale_config.xml`, 'locale');
  expect(locales.map(locale => locale['android:name'])).toEqual(LANGUAGES);
});

test('lanetap:// links reach the one running activity', () => {
  expect(xmlElements(MANIFEST, 'activity')).toMatchObject([
    {'android:launchMode': 'singleTask'},
  ]);
  expect(xmlElements(MANIFEST)).toEqual(
    expect.arrayContaining([
      {tag: 'action', 'android:name': 'android.intent.action.VIEW'},
      {tag: 'category', 'android:name': 'android.intent.category.BROWSABLE'},
      {tag: 'data', 'android:scheme': 'lanetap'},
    ]),
  );
});

test('pointer events are on before React Native loads', () => {
  expect(kotlin('MainApplication')).toMatch(
    /^ *ReactFeatureFlags\.dispatchPointerEvents = true$.*loadReactNative\(this\)/ms,
  );
});

test("react-native-screens' fragment factory is set before the activity is created", () => {
  expect(kotlin('MainActivity')).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s,
  );
});

test('debug builds load the dev entry, and a release bundles the default one', () => {
  const [, debugEntry] = kotlin('MainApplication').match(
    /jsMainModulePath = "(.+)"/,
  );
  expect(filesUnder('dev/phone')).toContain(`${debugEntry}.tsx`);
  expect(gradle).not.toContain('entryFile');
});

test('a release is never signed with the debug key', () => {
  expect(gradle).toMatch(
    /release \{\s+signingConfig = signingConfigs\.findByName\("release"\)/,
  );
});
