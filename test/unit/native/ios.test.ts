import path from 'node:path';

import {parse as parseProject} from '@bacons/xcode/json';
import plist from 'plist';

import {LANGUAGES} from 'domain/settings';
import {fonts} from 'theme/tokens';

import {
  exists,
  filesUnder,
  read,
  readBytes,
  readJson,
  xmlElements,
} from './projectFiles';

const PROJECT = 'ios/Lanetap.xcodeproj';
const CATALOGUE = 'ios/Lanetap/Images.xcassets';

const projectText = read(`${PROJECT}/project.pbxproj`);
const {objects, rootObject} = parseProject(projectText);
const {
  mainGroup,
  targets: [targetId],
} = objects[rootObject];
const target = objects[targetId];
const info = plist.parse(read('ios/Lanetap/Info.plist'));
const appDelegate = read('ios/Lanetap/AppDelegate.swift');

function locate(id, folder) {
  const {path: own = '', children} = objects[id];
  const location = path.posix.join(folder, own);
  return children
    ? children.flatMap(child => locate(child, location))
    : [[id, location]];
}
const locations = new Map(locate(mainGroup, 'ios'));

const builtIn = phase =>
  target.buildPhases
    .map(id => objects[id])
    .find(({isa}) => isa === `PBX${phase}BuildPhase`)
    .files.map(id => locations.get(objects[id].fileRef));

const buildSettings = configuration =>
  objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(({name}) => name === configuration).buildSettings;

test('the project defines every object that it names', () => {
  expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(
    new Set(Object.keys(objects)),
  );
});

test('the scheme and the Podfile name the target', () => {
  const references = xmlElements(
    `${PROJECT}/xcshareddata/xcschemes/Lanetap.xcscheme`,
    'BuildableReference',
  );
  expect(
    new Set(references.map(reference => reference.BlueprintIdentifier)),
  ).toEqual(new Set([targetId]));
  expect(read('ios/Podfile')).toContain(`target '${target.name}' do`);
});

test('the target compiles exactly the Swift files that exist', () => {
  const swiftFiles = filesUnder('ios/Lanetap').filter(file =>
    file.endsWith('.swift'),
  );
  expect(builtIn('Sources').sort()).toEqual(swiftFiles.sort());
});

test("the theme's fonts, the click and the privacy manifest are bundled", () => {
  const resources = builtIn('Resources');
  const fontFiles = Object.values(fonts)
    .map(font => `${font}.ttf`)
    .sort();
  expect(resources.filter(exists)).toEqual(resources);
  expect(resources.map(file => path.basename(file))).toEqual(
    expect.arrayContaining([
      ...fontFiles,
      'click.wav',
      'PrivacyInfo.xcprivacy',
    ]),
  );
  expect(info.UIAppFonts).toEqual(fontFiles);
});

test.each(['Debug', 'Release'])(
  "%s has the app's id and version",
  configuration => {
    expect(buildSettings(configuration)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'com.lanetap.app',
      MARKETING_VERSION: readJson('package.json').version,
      INFOPLIST_FILE: 'Lanetap/Info.plist',
    });
  },
);

test("the name, root component and languages are the app's", () => {
  const {name, displayName} = readJson('app.json');
  expect(appDelegate).toContain(`withModuleName: "${name}"`);
  expect(info).toMatchObject({
    CFBundleDisplayName: displayName,
    CFBundleLocalizations: LANGUAGES,
  });
});

test('the icon and the launch screen name only assets that exist', () => {
  const {UIColorName, UIImageName} = info.UILaunchScreen;
  const needed = [
    `${CATALOGUE}/${UIColorName}.colorset/Contents.json`,
    ...['AppIcon.appiconset', `${UIImageName}.imageset`].flatMap(set =>
      readJson(`${CATALOGUE}/${set}/Contents.json`).images.map(
        ({filename}) => `${CATALOGUE}/${set}/${filename}`,
      ),
    ),
  ];
  expect(needed.filter(exists)).toEqual(needed);
});

test('the icon has no alpha channel, which the App Store refuses', () => {
  const [PNG_COLOUR_TYPE_OFFSET, RGB] = [25, 2];
  expect(
    readBytes(`${CATALOGUE}/AppIcon.appiconset/light.png`)[
      PNG_COLOUR_TYPE_OFFSET
    ],
  ).toBe(RGB);
});

test('the app declares no tracking, no collected data and no private resource', () => {
  expect(plist.parse(read('ios/Lanetap/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([]);
});

test('lanetap:// links reach React Native from cold and warm starts', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const sceneDelegate = read(
    `ios/Lanetap/${scene.UISceneDelegateClassName.split('.').pop()}.swift`,
  );
  expect(info.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['lanetap']},
  ]);
  expect(sceneDelegate).toContain('link: connectionOptions.urlContexts');
  expect(sceneDelegate).toMatch(
    /func scene\(.*openURLContexts.*RCTLinkingManager/s,
  );
});

test('pointer events are on before React Native starts', () => {
  expect(appDelegate).toMatch(
    /^ *RCTSetDispatchW3CPointerEvents\(true\)$.*factory\.startReactNative/ms,
  );
});

test('debug builds load the dev entry, and a release bundles the default one', () => {
  const [, debugEntry] = appDelegate.match(
    /#if DEBUG\s.*forBundleRoot: "(.+)"/,
  );
  expect(filesUnder('dev/phone')).toContain(`${debugEntry}.tsx`);
  expect(buildSettings('Debug').ENTRY_FILE).toBe(`${debugEntry}.tsx`);
  expect(buildSettings('Release').ENTRY_FILE).toBeUndefined();
});
