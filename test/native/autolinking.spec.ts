import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { NODE_MODULES, readText, runAutolinking } from './project-files';

const ANDROID_ONLY_PACKAGE = 'react-native-background-actions';

/** Every native dependency of the app has an Android project. */
const nativePackages = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
).filter((name) => existsSync(join(NODE_MODULES, name, 'android')));

function getLinkedPackages(platform, expoPlatform) {
  return [
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
    ...runAutolinking('resolve', expoPlatform).modules.map(
      ({ packageName }) => packageName,
    ),
  ];
}

it('links each native dependency on Android', () => {
  expect(nativePackages).toContain('expo-keep-awake');
  expect(getLinkedPackages('android', 'android')).toEqual(
    expect.arrayContaining(nativePackages),
  );
});

it('links each native dependency on iOS, except the foreground service', () => {
  const linkedPackages = getLinkedPackages('ios', 'apple');
  expect(
    nativePackages.filter((name) => !linkedPackages.includes(name)),
  ).toEqual([ANDROID_ONLY_PACKAGE]);
});
