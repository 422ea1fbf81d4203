import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'splitwax-test-'));
  onTestFinished(() =>
    rmSync(directory, { recursive: true, force: true, maxRetries: 5 }),
  );
  return directory;
}

/** Returns the sorted entries of the media subdirectories, such as `packages/<trackId>`. */
export function listMediaEntries({ dataDirectory }) {
  const mediaDirectory = path.join(dataDirectory, 'media');
  return readdirSync(mediaDirectory)
    .flatMap(subdirectory =>
      readdirSync(path.join(mediaDirectory, subdirectory)).map(
        entry => `${subdirectory}/${entry}`,
      ),
    )
    .sort();
}
