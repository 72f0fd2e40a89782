import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import {
  APP_ROOT,
  findFiles,
  findMatches,
  NODE_MODULES,
  readText,
  runAutolinking,
} from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => name === 'uses-permission',
});
const manifestText = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const { manifest } = xmlParser.parse(manifestText);
const appGradle = readText('android/app/build.gradle');
const xmlPaths = findFiles(MAIN_DIRECTORY, /\.xml$/);
const kotlinSource = findFiles(MAIN_DIRECTORY, /\.kt$/)
  .map(readText)
  .join('\n');

const linkedDirectories = [
  ...Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map(({ platforms }) => platforms.android.sourceDir),
  ...runAutolinking('resolve', 'android').modules.flatMap(({ projects }) =>
    projects.map(({ sourceDir }) => sourceDir),
  ),
].map((directory) => join(directory, 'src/main'));

const librarySourcePaths = [
  ...linkedDirectories,
  join(NODE_MODULES, 'react-native/ReactAndroid/src/main/java'),
].flatMap((directory) => findFiles(directory, /\.(kt|java)$/));

function hasLibraryClass(qualifiedName) {
  const [classPath] = qualifiedName.match(/^[a-z.]+[A-Z]\w+/);
  const pattern = new RegExp(`/${classPath.replaceAll('.', '/')}\\.(kt|java)$`);
  return librarySourcePaths.some((path) => pattern.test(path));
}

function getPermissionNames(elements) {
  return elements.map((element) =>
    element['android:name'].replace('android.permission.', ''),
  );
}

/** Returns `type/name` of each resource that needs no night mode. */
function getDefinedResources() {
  return findFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/)
    .filter((path) => !path.includes('-night'))
    .flatMap((path) => {
      const [type] = basename(dirname(path)).split('-');
      return type === 'values'
        ? [
            ...readText(path).matchAll(/<(color|string|style) name="(\w+)"/g),
          ].map((match) => `${match[1]}/${match[2]}`)
        : [`${type}/${parse(path).name}`];
    });
}

describe('manifest', () => {
  it('asks for the permissions that the app uses, and no others', () => {
    const requested = manifest['uses-permission'].filter(
      (element) => element['tools:node'] !== 'remove',
    );
    expect(getPermissionNames(requested).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]);
  });

  it('keeps or removes each permission that a library adds', () => {
    const libraryPermissions = linkedDirectories
      .map((directory) => join(directory, 'AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap(
        (path) =>
          xmlParser.parse(readText(path)).manifest['uses-permission'] ?? [],
      );
    expect(libraryPermissions).not.toEqual([]);
    expect(getPermissionNames(manifest['uses-permission'])).toEqual(
      expect.arrayContaining(getPermissionNames(libraryPermissions)),
    );
  });

  it('declares a private location service whose class exists', () => {
    const { service } = manifest.application;
    expect(service).toMatchObject({
      'android:exported': 'false',
      'android:foregroundServiceType': 'location',
    });
    expect(hasLibraryClass(service['android:name'])).toBe(true);
  });

  it('takes the Maps key from a placeholder that Gradle sets', () => {
    const metaData = manifest.application['meta-data'];
    const [placeholder] = findMatches(
      metaData['android:value'],
      /^\$\{(\w+)}$/g,
    );
    expect(metaData['android:name']).toBe('com.google.android.geo.API_KEY');
    expect(appGradle).toContain(`manifestPlaceholders["${placeholder}"] =`);
  });
});

describe('resources', () => {
  it('has only well-formed XML', () => {
    expect(
      xmlPaths.filter((path) => XMLValidator.validate(readText(path)) !== true),
    ).toEqual([]);
  });

  it('defines each resource that XML or Kotlin refers to', () => {
    const references = [
      ...findMatches(
        xmlPaths.map(readText).join('\n'),
        /@((?:color|drawable|mipmap|string|style)\/\w+)/g,
      ),
      ...findMatches(kotlinSource, /\bR\.(\w+\.\w+)/g).map((name) =>
        name.replace('.', '/'),
      ),
    ].filter((name) => !name.startsWith('drawable/abc_')); // AppCompat defines these.
    expect(getDefinedResources()).toEqual(expect.arrayContaining(references));
  });

  it("defines the foreground service's notification icon", () => {
    const [iconName] = findMatches(
      readText('src/adapters/android/foreground-service.ts'),
      /name: '(\w+)', type: 'drawable'/g,
    );
    expect(getDefinedResources()).toContain(`drawable/${iconName}`);
  });
});

describe('Gradle', () => {
  it.each([
    ['android/settings.gradle', 'android'],
    ['android/app/build.gradle', 'android/app'],
  ])('finds each relative path of %s', (gradlePath, directory) => {
    const paths = findMatches(readText(gradlePath), /"(\.\.\/[^"]+)"/g);
    expect(
      paths.filter((path) => !existsSync(join(APP_ROOT, directory, path))),
    ).toEqual([]);
  });

  it('signs a release only with the release key', () => {
    expect(findMatches(appGradle, /\bsigningConfig\b[ =]+(.+)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });

  it('has the version of package.json', () => {
    expect(findMatches(appGradle, /versionName "(.+)"/g)).toEqual([
      JSON.parse(readText('package.json')).version,
    ]);
  });
});

describe('Kotlin', () => {
  it('imports only library classes that exist', () => {
    const generatedClasses =
      /\.(PackageList|ReactNativeApplicationEntryPoint)\b/;
    const imports = findMatches(
      kotlinSource,
      /^import (?!android)(.+)$/gm,
    ).filter((name) => !generatedClasses.test(name));
    expect(imports.filter((name) => !hasLibraryClass(name))).toEqual([]);
  });

  it('emits the event that the lifecycle adapter listens for', () => {
    expect(findMatches(kotlinSource, /emitDeviceEvent\("(\w+)"/g)).toEqual(
      findMatches(
        readText('src/adapters/android/app-lifecycle.ts'),
        /DeviceEventEmitter\.addListener\(\s*'(\w+)'/g,
      ),
    );
  });

  it('starts the component that index.js registers', () => {
    expect(
      findMatches(kotlinSource, /getMainComponentName\(\): String = "(\w+)"/g),
    ).toEqual([JSON.parse(readText('app.json')).name]);
  });

  it('passes the initial props that JavaScript reads', () => {
    const [propName] = findMatches(kotlinSource, /putBoolean\("(\w+)"/g);
    expect(readText('src/platform-services.ts')).toContain(
      `${propName}: boolean`,
    );
  });
});
