// Builds the release bundle of each platform with the tools that Gradle and Xcode run.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const { dirname, join, relative, resolve, sep } = require('node:path');

const WORKSPACE_ROOT = resolve(__dirname, '..');
const APP_ROOT = join(WORKSPACE_ROOT, 'apps', 'windlayer');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function createBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      join(dirname(require.resolve('react-native/package.json')), 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${dirname(bundlePath)}`,
    ],
    { cwd: APP_ROOT, stdio: 'inherit' },
  );
}

function assertNoDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources
    .map((source) => relative(WORKSPACE_ROOT, resolve(APP_ROOT, source)))
    .filter((path) => DEVELOPMENT_DIRECTORIES.includes(path.split(sep)[0]));
  if (developmentModules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = join(APP_ROOT, 'dist', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  createBundle(platform, bundlePath);
  assertNoDevelopmentModules(`${bundlePath}.map`);
  compileBundle(bundlePath, bytecodePath);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${relative(WORKSPACE_ROOT, bytecodePath)}: ${sizeMb} MB`);
}
