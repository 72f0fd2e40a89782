import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import {
  APP_ROOT,
  findFiles,
  findMatches,
  NODE_MODULES,
  readText,
  runNodeScript,
} from './project-files';

const GEOLOCATION_ROOT = join(
  NODE_MODULES,
  '@react-native-community/geolocation',
);

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'windlayer-codegen-'));
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${APP_ROOT}`,
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ]);
}, 180_000);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Runs the two steps that the Gradle plugin runs for a library. */
function generateAndroidSpec(sourceDirectory) {
  const schemaPath = join(outputDirectory, 'schema.json');
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, sourceDirectory],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
  ]);
}

function readGeneratedFile(fileName) {
  return readText(
    findFiles(outputDirectory, /./).find((path) => basename(path) === fileName),
  );
}

it('registers the native components for iOS', () => {
  const componentNames = findMatches(
    readGeneratedFile('RCTThirdPartyComponentsProvider.mm'),
    /@"(\w+)":/g,
  );
  expect(componentNames).toEqual(
    expect.arrayContaining([
      'RNCViewPager',
      'RNSScreen',
      'RNSVGPath',
      'RNMapsGoogleMapView',
    ]),
  );
});

it('generates a geolocation spec that the patched Android module implements', () => {
  generateAndroidSpec(join(GEOLOCATION_ROOT, 'js'));
  const specMethods = findMatches(
    readGeneratedFile('NativeRNCGeolocationSpec.java'),
    /public abstract (void .+);/g,
  );
  const moduleSource = readText(
    join(GEOLOCATION_ROOT, 'android/src/turbo/RNCGeolocationModule.java'),
  );
  expect(specMethods).toContain('void isLocationEnabled(Promise promise)');
  expect(
    specMethods.filter((signature) => !moduleSource.includes(signature)),
  ).toEqual([]);
});

it('generates a geolocation spec that the patched iOS module exports', () => {
  const specMethods = findMatches(
    readGeneratedFile('RNCGeolocationSpec.h'),
    /^- \(void\)(\w+)/gm,
  );
  const exportedMethods = findMatches(
    readText(join(GEOLOCATION_ROOT, 'ios/RNCGeolocation.mm')),
    /^RCT_REMAP_METHOD\((\w+),/gm,
  );
  const inheritedMethods = [
    'addListener',
    'removeListeners',
    'setEventEmitterCallback',
  ];
  expect([...exportedMethods, ...inheritedMethods].sort()).toEqual(
    specMethods.sort(),
  );
});
