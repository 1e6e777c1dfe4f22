// Builds the release JavaScript bundle and its Hermes bytecode for each platform named in the
// arguments (default: both), and fails if a bundle contains development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE =
  /^(dev|test|e2e|bench)\/|^node_modules\/(sql\.js|idb-keyval|react-dom|react-native-web)\//;

function bundleJavaScript(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds: Hermes optimises the unminified source.
      '--minify=false',
      '--entry-file=index.js',
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function checkSources(bundlePath) {
  const sources = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  if (!sources.includes('src/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list src/App.tsx`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  // The flags of a Gradle release build. -output-source-map moves debug information out of the bytecode.
  execFileSync(
    hermesc,
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const platforms =
  process.argv.length > 2 ? process.argv.slice(2) : ['android', 'ios'];
for (const platform of platforms) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  bundleJavaScript(platform, bundlePath);
  checkSources(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
