import {execFileSync} from 'node:child_process';

import {exists, readJson, ROOT} from './projectFiles';

const nativeLibraries = Object.keys(
  readJson('package.json').dependencies,
).filter(name =>
  ['build.gradle', 'build.gradle.kts'].some(script =>
    exists(`node_modules/${name}/android/${script}`),
  ),
);

let config;
beforeAll(() => {
  config = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {cwd: ROOT, encoding: 'utf8'},
    ),
  );
});

test('the CLI finds both phone projects', () => {
  expect(config.project).toMatchObject({
    android: {applicationId: 'com.lanetap.app', mainActivity: '.MainActivity'},
    ios: {xcodeProject: {name: expect.stringMatching(/^Lanetap\./)}},
  });
});

test.each(['android', 'ios'])(
  'autolinking finds every native library for %s',
  system => {
    const linked = Object.values(config.dependencies).filter(
      ({platforms}) => platforms[system],
    );
    expect(nativeLibraries).toContain('@notifee/react-native');
    expect(linked.map(({name}) => name).sort()).toEqual(nativeLibraries.sort());
  },
);
