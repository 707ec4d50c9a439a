// Builds each platform's release bundle, compiles it with Hermes and checks that it holds no dev/ code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_BY_HOST[process.platform],
);

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devSource = sources.find(
    source =>
      source.startsWith(path.resolve('dev') + path.sep) ||
      source.includes('react-native-web'),
  );
  if (devSource) {
    throw new Error(`release bundle ${sourceMapPath} includes ${devSource}`);
  }
}

/** Returns the size of the platform's bytecode in bytes. */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  checkSources(`${bundlePath}.map`);
  execFileSync(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

if (require.main === module) {
  for (const platform of ['ios', 'android']) {
    console.log(
      `${platform}: ${buildBundle(platform)} bytes of Hermes bytecode`,
    );
  }
}

module.exports = { buildBundle };
