import { execFileSync, spawnSync } from 'node:child_process';

import { EXPO_COMMAND, getExpoEnvironment } from './stack/metro';

const buildEnvironment = (overrides) => ({ ...process.env, ...getExpoEnvironment(), ...overrides });

describe('the introspected release config', () => {
  let config;
  let infoPlist;

  beforeAll(() => {
    const env = buildEnvironment({ BUILD_NUMBER: '42', EAS_PROJECT_ID: 'eas-id' });
    config = JSON.parse(execFileSync(EXPO_COMMAND, ['config', '--type', 'introspect', '--json'], { env }));
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  test('has a purpose string for each protected iOS API that the app links', () => {
    const purposeKeys = Object.keys(infoPlist).filter((key) => /^Hotpass /.test(infoPlist[key]));

    expect(purposeKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('adopts the scene lifecycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('has the build number on both platforms', () => {
    expect([infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['42', 42]);
  });

  test('has the EAS project', () => {
    expect(config.extra.eas).toEqual({ projectId: 'eas-id' });
  });
});

const evaluateConfig = (overrides) =>
  spawnSync(process.execPath, ['--print', 'JSON.stringify(require("./app.config")())'], {
    env: buildEnvironment(overrides),
    encoding: 'utf8',
  });

test('passes the Google services file to Android', () => {
  const { stdout } = evaluateConfig({ GOOGLE_SERVICES_FILE: './google-services.json' });

  expect(JSON.parse(stdout).android.googleServicesFile).toBe('./google-services.json');
});

test.each([
  [{ PRIVACY_POLICY_URL: '' }, 'PRIVACY_POLICY_URL is not set'],
  [{ TERMS_URL: 'hotpass.example/terms' }, 'TERMS_URL is "hotpass.example/terms"'],
  [{ BUILD_NUMBER: '1.2' }, 'BUILD_NUMBER is "1.2"'],
])('stops the build for %j', (overrides, expectedMessage) => {
  expect(evaluateConfig(overrides).stderr).toContain(expectedMessage);
});
