import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { parse as parsePlist } from 'plist';
import {
  APP_ROOT,
  findFiles,
  findMatches,
  NODE_MODULES,
  readText,
} from './project-files';

const IOS_ROOT = join(APP_ROOT, 'ios');

const infoPlist = parsePlist(readText('ios/Windlayer/Info.plist'));
const podfile = readText('ios/Podfile');
const swiftPaths = findFiles('ios/Windlayer', /\.swift$/);
const swiftSource = swiftPaths.map(readText).join('\n');
const projectText = readText('ios/Windlayer.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseXcodeProject(projectText);

function getObjects(isa) {
  return Object.values(objects).filter((object) => object.isa === isa);
}

function getBuildPhaseFileNames(isa) {
  const [phase] = getObjects(isa);
  return phase.files.map((id) => basename(objects[objects[id].fileRef].path));
}

/** Returns the distinct values of a build setting over all configurations. */
function getBuildSettingValues(name) {
  const values = getObjects('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings[name] ?? [],
  );
  return [...new Set(values.map(String))];
}

const resourceNames = getBuildPhaseFileNames('PBXResourcesBuildPhase');

describe('Xcode project', () => {
  it('defines each object that it refers to', () => {
    const ids = findMatches(projectText, /\b([0-9A-F]{24})\b/g);
    expect(ids.filter((id) => !(id in objects))).toEqual([]);
  });

  it('refers only to files that exist', () => {
    const paths = getObjects('PBXFileReference')
      .filter(
        ({ sourceTree, path }) =>
          sourceTree === '<group>' && !path.includes('Pods-'),
      )
      .map(({ path }) => path);
    expect(paths).toContain('Windlayer/Info.plist');
    expect(paths.filter((path) => !existsSync(join(IOS_ROOT, path)))).toEqual(
      [],
    );
  });

  it('compiles each Swift file', () => {
    expect(getBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(
      swiftPaths.map((path) => basename(path)).sort(),
    );
  });

  it('bundles the launch screen, the asset catalogs and the privacy manifest', () => {
    expect(resourceNames).toEqual(
      expect.arrayContaining([
        `${infoPlist.UILaunchStoryboardName}.storyboard`,
        'Colors.xcassets',
        'Images.xcassets',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  it('targets the iOS version that Expo needs, as the Podfile does', () => {
    const expoVersions = findMatches(
      readText(join(NODE_MODULES, 'expo/Expo.podspec')),
      /:ios => '(.+?)'/g,
    );
    expect(getBuildSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(
      expoVersions,
    );
    expect(findMatches(podfile, /platform :ios, '(.+)'/g)).toEqual(
      expoVersions,
    );
  });

  it('has the version of package.json', () => {
    expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([
      JSON.parse(readText('package.json')).version,
    ]);
  });

  it('reads Secrets.xcconfig in both configurations', () => {
    const { buildConfigurations } =
      objects[objects[rootObject].buildConfigurationList];
    expect(buildConfigurations).toHaveLength(2);
    for (const id of buildConfigurations) {
      const { path } = objects[objects[id].baseConfigurationReference];
      expect(readText(`ios/${path}`)).toContain('#include? "Secrets.xcconfig"');
    }
  });
});

describe('Info.plist', () => {
  it('enables background location and no other background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('has a usage description for each permission handler in the Podfile, and no other', () => {
    const [handlerList] = findMatches(podfile, /setup_permissions\(\[(.+)]\)/g);
    const requiredKeys = findMatches(handlerList, /'(\w+)'/g).flatMap((name) =>
      findMatches(
        readText(
          join(
            NODE_MODULES,
            `react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
          ),
        ),
        /@"(NS\w+UsageDescription\w*)"/g,
      ),
    );
    const describedKeys = Object.keys(infoPlist).filter(
      (key) => key.includes('UsageDescription') && infoPlist[key],
    );
    expect(describedKeys.sort()).toEqual(requiredKeys.sort());
  });

  it('describes the purpose key of the request for full accuracy', () => {
    expect(
      Object.keys(infoPlist.NSLocationTemporaryUsageDescriptionDictionary),
    ).toEqual(
      findMatches(
        readText('src/adapters/ios/location-source.ts'),
        /PURPOSE_KEY = '(\w+)'/g,
      ),
    );
  });

  it('registers each bundled font and the icon font', () => {
    const iconFontPaths = findFiles(
      join(
        NODE_MODULES,
        '@react-native-vector-icons/material-design-icons/fonts',
      ),
      /\.ttf$/,
    );
    const fontNames = [
      ...resourceNames.filter((name) => name.endsWith('.ttf')),
      ...iconFontPaths.map((path) => basename(path)),
    ];
    expect([...infoPlist.UIAppFonts].sort()).toEqual(fontNames.sort());
  });

  it('declares the GPX file type', () => {
    expect(infoPlist.UTImportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: 'com.topografix.gpx',
        UTTypeTagSpecification: { 'public.filename-extension': ['gpx'] },
      },
    ]);
  });

  it('takes the Maps key from a build setting', () => {
    const [plistKey] = findMatches(
      swiftSource,
      /forInfoDictionaryKey: "(\w+)"/g,
    );
    expect(infoPlist[plistKey]).toBe('$(GOOGLE_MAPS_API_KEY)');
  });

  it('leaves the status bar to the view controller, as iOS 27 requires', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('names a scene delegate that exists', () => {
    const [configuration] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [className] = findMatches(
      configuration.UISceneDelegateClassName,
      /^\$\(PRODUCT_MODULE_NAME\)\.(\w+)$/g,
    );
    expect(swiftSource).toContain(`class ${className}: ExpoAppSceneDelegate`);
  });
});

describe('asset catalogs', () => {
  it('contain each image that they list', () => {
    const imagePaths = findFiles('ios/Windlayer', /Contents\.json$/).flatMap(
      (path) =>
        (JSON.parse(readText(path)).images ?? []).map(({ filename }) =>
          join(dirname(path), filename),
        ),
    );
    expect(imagePaths).not.toEqual([]);
    expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
  });

  it("contain the launch screen's image and colour", () => {
    const storyboard = readText(
      `ios/Windlayer/${infoPlist.UILaunchStoryboardName}.storyboard`,
    );
    const assetNames = findFiles('ios/Windlayer', /\.(image|color)set$/).map(
      (path) => basename(path).split('.')[0],
    );
    expect(assetNames.sort()).toEqual(
      findMatches(storyboard, /<(?:image|namedColor) name="(.+?)"/g).sort(),
    );
  });

  it('have an app icon of 1024 px without an alpha channel', () => {
    const png = readFileSync(
      join(
        IOS_ROOT,
        'Windlayer/Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };
    const RGB_COLOR_TYPE = 2;
    expect(header).toEqual({
      width: 1024,
      height: 1024,
      colorType: RGB_COLOR_TYPE,
    });
  });
});

describe('Podfile', () => {
  it('requires only scripts that exist', () => {
    const scripts = findMatches(
      podfile,
      /^require .*resolve_package_directory\((.+)\)$/gm,
    ).map((args) =>
      join(NODE_MODULES, ...findMatches(args, /'(.+?)'/g)).concat('.rb'),
    );
    expect(scripts.filter((path) => !existsSync(path))).toEqual([]);
  });

  it("finds react-native-maps' Google subspec", () => {
    const [path] = findMatches(
      podfile,
      /pod 'react-native-maps\/Google', :path => '(.+)'/g,
    );
    expect(readText(`ios/${path}/react-native-maps.podspec`)).toContain(
      "s.subspec 'Google'",
    );
  });
});

describe('Swift', () => {
  it('starts the component that index.js registers', () => {
    expect(findMatches(swiftSource, /withModuleName: "(\w+)"/g)).toEqual([
      JSON.parse(readText('app.json')).name,
    ]);
  });

  it('passes the initial props that JavaScript reads', () => {
    const [propName] = findMatches(
      swiftSource,
      /initialProperties: \["(\w+)"/g,
    );
    expect(readText('src/platform-services.ts')).toContain(
      `${propName}: boolean`,
    );
  });
});
