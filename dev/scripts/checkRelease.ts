// Checks the parts of both release builds that need no platform SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dependencies } from '../../package.json';
import { SAMPLE_NAMES } from '../../src/audio/sampler/sampleNames';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = 'build/release';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const PLATFORMS = [
  {
    name: 'android',
    expoName: 'android',
    unlinkedPackages: ['@invertase/react-native-apple-authentication'],
    samplePathPrefix: 'raw/assets_kit_',
  },
  {
    name: 'ios',
    expoName: 'apple',
    unlinkedPackages: [],
    samplePathPrefix: 'assets/assets/kit/',
  },
];

type Platform = (typeof PLATFORMS)[number];

const WORKERS_PER_PLATFORM = Math.ceil(
  availableParallelism() / PLATFORMS.length,
);

const runCommand = promisify(execFile);

async function runAutolinking(subcommand: string, platformName: string) {
  const args = [
    'expo-modules-autolinking',
    subcommand,
    `--platform=${platformName}`,
    '--json',
  ];
  return JSON.parse((await runCommand('npx', args)).stdout);
}

function needsAutolinking(packageName: string): boolean {
  if (packageName === 'react-native') return false;
  return readdirSync(`node_modules/${packageName}`).some(
    fileName =>
      fileName.endsWith('.podspec') || fileName === 'expo-module.config.json',
  );
}

/** Runs the two commands that the Podfile and settings.gradle run. */
async function checkAutolinking({
  name,
  expoName,
  unlinkedPackages,
}: Platform): Promise<void> {
  const reactNativeConfig = await runAutolinking('react-native-config', name);
  const expoConfig: { modules: { packageName: string }[] } =
    await runAutolinking('resolve', expoName);
  const linkedPackages = [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ];
  const missingPackages = Object.keys(dependencies)
    .filter(needsAutolinking)
    .filter(packageName => !linkedPackages.includes(packageName));
  assert.deepEqual(
    missingPackages,
    unlinkedPackages,
    `Autolinking for ${name} must omit [${unlinkedPackages}], omits [${missingPackages}]`,
  );
}

async function buildBundle(
  { name }: Platform,
  bundlePath: string,
): Promise<void> {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  await runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${name}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds leave minification to Hermes.
    '--minify=false',
    `--max-workers=${WORKERS_PER_PLATFORM}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function checkSources(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sourceMap.sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  assert.ok(
    sourcePaths.includes('App.tsx'),
    `${sourceMapPath} does not list App.tsx`,
  );
  const forbiddenPaths = sourcePaths.filter(source =>
    /^(dev|e2e|server)\//.test(source),
  );
  assert.deepEqual(
    forbiddenPaths,
    [],
    `${sourceMapPath} lists ${forbiddenPaths.join(', ')}`,
  );
}

function checkSamples(
  { samplePathPrefix }: Platform,
  assetDirectory: string,
): void {
  for (const sampleName of SAMPLE_NAMES) {
    const samplePath = `${assetDirectory}/${samplePathPrefix}${sampleName}.wav`;
    assert.ok(existsSync(samplePath), `${samplePath} is missing`);
  }
}

/** Returns the size of the bytecode in bytes. */
async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

async function checkPlatform(platform: Platform): Promise<void> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform.name}/index.bundle`;
  await checkAutolinking(platform);
  await buildBundle(platform, bundlePath);
  checkSources(`${bundlePath}.map`);
  checkSamples(platform, path.dirname(bundlePath));
  const megabyteCount = (await compileBytecode(bundlePath)) / 1e6;
  console.log(
    `${platform.name}: passed, ${megabyteCount.toFixed(1)} MB of bytecode`,
  );
}

process.chdir(ROOT_DIRECTORY);
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
void Promise.all(PLATFORMS.map(checkPlatform));
