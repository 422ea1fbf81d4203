import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const ADDON_DIRECTORY = path.join(__dirname, 'addon');
const CACHE_DIRECTORY = path.join(__dirname, 'build');
const NODE_MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');
const INPUT_DIRECTORIES = [
  ADDON_DIRECTORY,
  path.join(
    NODE_MODULES_DIRECTORY,
    'react-native-audio-api/common/cpp/audioapi',
  ),
  path.join(NODE_MODULES_DIRECTORY, 'react-native/ReactCommon/jsi/jsi'),
];
const INPUT_FILE_PATTERN = /^(?!external).*\.(c|cpp|h|hpp|txt)$/;

function computeInputHash(): string {
  const hash = createHash('sha256').update(process.platform + process.arch);
  for (const directory of INPUT_DIRECTORIES) {
    const filePaths = fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(filePath => INPUT_FILE_PATTERN.test(filePath));
    for (const filePath of filePaths.sort()) {
      hash
        .update(filePath)
        .update(fs.readFileSync(path.join(directory, filePath)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

function runCmake(...parameters: string[]): void {
  execFileSync('cmake', parameters, { stdio: 'pipe', encoding: 'utf8' });
}

/** Returns the path of the addon, after compiling it if its sources have changed. */
export function buildAddon(): string {
  const addonPath = path.join(CACHE_DIRECTORY, `${computeInputHash()}.node`);
  if (fs.existsSync(addonPath)) return addonPath;

  console.info(
    'Compiling the native audio host with CMake and a C++20 compiler.',
  );
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // A private directory and a rename keep concurrent builds apart.
  const buildDirectory = fs.mkdtempSync(path.join(CACHE_DIRECTORY, 'cmake-'));
  try {
    runCmake(
      '-S',
      ADDON_DIRECTORY,
      '-B',
      buildDirectory,
      `-DNODE_MODULES_DIR=${NODE_MODULES_DIRECTORY}`,
    );
    runCmake('--build', buildDirectory, `-j${availableParallelism()}`);
    fs.renameSync(path.join(buildDirectory, 'audio_host.node'), addonPath);
  } finally {
    fs.rmSync(buildDirectory, { recursive: true });
  }
  return addonPath;
}
