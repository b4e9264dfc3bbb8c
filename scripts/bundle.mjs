// Builds what a release build takes from JavaScript, for both platforms, into build/bundle.
import {execFileSync} from 'node:child_process';
import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundle');
const require = createRequire(import.meta.url);
const findPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));
const REACT_NATIVE_DIRECTORY = findPackageDirectory('react-native');

function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(...args) {
  const cli = path.join(REACT_NATIVE_DIRECTORY, 'cli.js');
  return runCommand(process.execPath, [cli, ...args]);
}

/** Returns the path of the JavaScript bundle. */
function buildBundle(platform, directory) {
  const bundlePath = path.join(directory, 'index.bundle');
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Metro's cache ignores babel.config.js.
    '--reset-cache',
    // The native builds leave minification to Hermes too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(directory, 'assets')}`,
  );
  return bundlePath;
}

function assertNoDevSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.join(ROOT_DIRECTORY, 'dev', path.sep);
  const devSources = sources.filter(source =>
    path.resolve(ROOT_DIRECTORY, source).startsWith(devDirectory),
  );
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  }
}

/** Compiles with the flags of the Android release build, and returns the size in bytes. */
function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = path.join(
    findPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  runCommand(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {size} = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return size;
}

/** Returns the number of libraries that the native build links. */
function runAutolinking(platform, directory) {
  const config = runReactNative('config', `--platform=${platform}`);
  writeFileSync(path.join(directory, 'autolinking.json'), config);
  return Object.values(JSON.parse(config).dependencies).filter(
    dependency => dependency.platforms[platform],
  ).length;
}

function runCodegen(platform, directory) {
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(directory, 'codegen')}`,
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  mkdirSync(directory, {recursive: true});
  const bundlePath = buildBundle(platform, directory);
  assertNoDevSources(bundlePath);
  const bytecodePath = path.join(directory, 'index.hbc');
  const megabytes = compileBytecode(bundlePath, bytecodePath) / 1e6;
  const libraryCount = runAutolinking(platform, directory);
  runCodegen(platform, directory);
  console.log(
    `${platform}: ${path.relative(ROOT_DIRECTORY, bytecodePath)}, ` +
      `${megabytes.toFixed(2)} MB, ${libraryCount} native libraries`,
  );
}
