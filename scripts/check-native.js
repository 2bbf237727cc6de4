/** Checks the parts of the Android and iOS builds that need neither platform's SDK. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const packageJson = require('../package.json');
const packageLock = require('../package-lock.json');

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'native');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'].map(directory =>
  path.join(PROJECT_DIRECTORY, directory, path.sep),
);

/** Returns the standard output. Throws, with both outputs, on a non-zero exit code. */
function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {encoding: 'utf8', stdio: 'pipe'});
}

function assertEmpty(items, message) {
  if (items.length > 0) {
    throw new Error(`${message}:\n${items.join('\n')}`);
  }
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkIosVersion() {
  const project = fs.readFileSync('ios/Cashfold.xcodeproj/project.pbxproj', 'utf8');
  const versions = project.match(/(?<=MARKETING_VERSION = )[^;]+/g);
  assertEmpty(
    versions.filter(version => version !== packageJson.version),
    `MARKETING_VERSION differs from version ${packageJson.version} (run pod install)`,
  );
  console.log(`version: ${packageJson.version}`);
}

/** Includes transitive packages, which autolinking skips unless package.json lists them. */
function listNativePackages() {
  return Object.entries(packageLock.packages)
    .filter(([directory, {dev}]) => !dev && fs.existsSync(directory))
    .map(([directory]) => directory)
    .filter(directory => fs.readdirSync(directory).some(name => name.endsWith('.podspec')))
    .map(directory => directory.replace(/^node_modules\//, ''))
    .filter(packageName => packageName !== 'react-native');
}

function checkAutolinking(packageNames) {
  const {dependencies} = JSON.parse(runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']));
  for (const platform of PLATFORMS) {
    assertEmpty(
      packageNames.filter(packageName => !dependencies[packageName]?.platforms[platform]),
      `Native packages that do not autolink on ${platform}`,
    );
  }
  console.log(`autolinking: ${packageNames.length} native packages`);
}

function checkCodegen(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const entries = fs.readdirSync(outputDirectory, {recursive: true, withFileTypes: true});
  console.log(`${platform} codegen: ${entries.filter(entry => entry.isFile()).length} files`);
}

function buildReleaseBundle(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.mkdirSync(outputDirectory, {recursive: true});
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function checkBundleSources(platform, bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assertEmpty(
    sources.filter(source => FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory))),
    `The ${platform} release bundle contains development modules`,
  );
  console.log(`${platform} bundle: ${sources.length} modules`);
}

function compileBytecode(platform, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(path.resolve(HERMES_COMPILER_PATHS[process.platform]), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${platform} Hermes bytecode: ${formatFileSize(bytecodePath)}`);
}

process.chdir(PROJECT_DIRECTORY);
fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

checkIosVersion();
checkAutolinking(listNativePackages());
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  const bundlePath = buildReleaseBundle(platform);
  checkBundleSources(platform, bundlePath);
  compileBytecode(platform, bundlePath);
}
