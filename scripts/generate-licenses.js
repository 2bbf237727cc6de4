/** Writes the license list that the About screen shows. With --check, fails when it is stale. */
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const prettier = require('prettier');

const {packages: lockedPackages} = require('../package-lock.json');

const OUTPUT_PATH = 'src/assets/licenses.generated.json';
const REACT_NATIVE_LICENSE_PATH = 'node_modules/react-native/LICENSE';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;
/** These share React Native's copyright and license, but are published without the file. */
const REACT_NATIVE_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;

/** Libraries declare these as dependencies, but they run only in Node or in a debug build. */
const EXCLUDED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-plugin-.*|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(commander|react-devtools-core|tinyglobby|ws|yargs)$/,
  /^(follow-redirects|form-data|https-proxy-agent)$/,
];

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function createStandardText(licenseId, copyrightHolder) {
  return `Copyright (c) ${copyrightHolder}\n\n${readText(`scripts/licenses/${licenseId}.txt`)}`;
}

/** Fonts, data and native libraries that ship in the app without being npm packages. */
function readAdditionalLicenses() {
  const sqlCipherPath = 'node_modules/@op-engineering/op-sqlite/cpp/sqlcipher';
  const quickCryptoPath = 'node_modules/react-native-quick-crypto/deps';
  return [
    ['Inter', 'OFL-1.1', readText('src/assets/fonts/OFL.txt')],
    ['Material Design Icons', 'Apache-2.0', createStandardText('Apache-2.0', 'Pictogrammers')],
    ['Unicode CLDR', 'Unicode-3.0', readText('scripts/licenses/Unicode-3.0.txt')],
    ['Hermes', 'MIT', readText(REACT_NATIVE_LICENSE_PATH)],
    ['SQLCipher', 'BSD-3-Clause', readText(`${sqlCipherPath}/LICENSE.txt`)],
    ['OpenSSL', 'Apache-2.0', createStandardText('Apache-2.0', 'The OpenSSL Project Authors')],
    ['ncrypto', 'MIT', readText(`${quickCryptoPath}/ncrypto/LICENSE`)],
    ['simdutf', 'MIT', readText(`${quickCryptoPath}/simdutf/LICENSE-MIT`)],
  ].map(([name, licenseId, text]) => ({name, licenseId, text}));
}

/** Applies Node's lookup order to the package paths of the lock file. */
function resolvePackagePath(parentPath, packageName) {
  const packagePath = path.posix.join(parentPath, 'node_modules', packageName);
  if (packagePath in lockedPackages) {
    return packagePath;
  }
  if (parentPath === '.') {
    throw new Error(`packageName ${packageName} is not in package-lock.json`);
  }
  return resolvePackagePath(path.posix.dirname(parentPath), packageName);
}

function collectDependencyPaths(parentPath = '', packagePaths = new Set()) {
  const packageNames = Object.keys(lockedPackages[parentPath].dependencies ?? {}).filter(
    name => !EXCLUDED_PACKAGE_PATTERNS.some(pattern => pattern.test(name)),
  );
  for (const packageName of packageNames) {
    const packagePath = resolvePackagePath(parentPath, packageName);
    if (!packagePaths.has(packagePath)) {
      packagePaths.add(packagePath);
      collectDependencyPaths(packagePath, packagePaths);
    }
  }
  return packagePaths;
}

function readLicenseText(packagePath, {name, license, author}) {
  const fileNames = fs.readdirSync(packagePath).filter(file => LICENSE_FILE_PATTERN.test(file));
  if (fileNames.length > 0) {
    return fileNames
      .sort()
      .map(file => readText(path.join(packagePath, file)))
      .join('\n\n');
  }
  if (REACT_NATIVE_PACKAGE_PATTERN.test(name)) {
    return readText(REACT_NATIVE_LICENSE_PATH);
  }
  return createStandardText(license, author?.name ?? author ?? `the ${name} authors`);
}

function readPackageLicense(packagePath) {
  const manifest = JSON.parse(readText(path.join(packagePath, 'package.json')));
  return {
    name: manifest.name,
    licenseId: manifest.license,
    text: readLicenseText(packagePath, manifest),
  };
}

/** Drops hard line breaks, rules and heading markers, so that the text reflows on a phone. */
function splitParagraphs(text) {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '\n')
    .replace(/^#+ /gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** Most licenses differ only in their copyright line, so each distinct paragraph is stored once. */
function createLicenseList() {
  const packageLicenses = [...collectDependencyPaths()].map(readPackageLicense);
  const licensesByName = new Map(
    [...packageLicenses, ...readAdditionalLicenses()].map(license => [license.name, license]),
  );
  const licenses = [...licensesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en', {ignorePunctuation: true}),
  );
  const paragraphs = [...new Set(licenses.flatMap(({text}) => splitParagraphs(text)))];
  const packages = licenses.map(({name, licenseId, text}) => ({
    name,
    licenseId,
    paragraphIndexes: splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph)),
  }));
  return {packages, paragraphs};
}

async function generateLicenses() {
  const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
  process.chdir(path.join(__dirname, '..'));
  const json = await prettier.format(JSON.stringify(createLicenseList()), {
    ...(await prettier.resolveConfig(OUTPUT_PATH)),
    filepath: OUTPUT_PATH,
  });

  if (!options.check) {
    fs.writeFileSync(OUTPUT_PATH, json);
  } else if (readText(OUTPUT_PATH) !== json) {
    console.error(`${OUTPUT_PATH} is stale. Run "npm run generate:licenses".`);
    process.exitCode = 1;
  }
}

generateLicenses();
