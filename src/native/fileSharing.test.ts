import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';

const mockDirectory = mkdtempSync(`${tmpdir()}/splitwax-share-`);

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  return {
    CachesDirectoryPath: mockDirectory,
    exists: fs.existsSync,
    mkdir: fs.mkdirSync,
    unlink: path => fs.rmSync(path, { recursive: true }),
    copyFile: (uri, path) => fs.copyFileSync(uri.replace('file://', ''), path),
  };
});

const { shareFile } = require('./fileSharing');

function shareRecording(fileName) {
  const path = `${mockDirectory}/recording.wav`;
  writeFileSync(path, 'samples');
  return shareFile({ uri: `file://${path}`, fileName, mimeType: 'audio/wav' });
}

afterAll(() => rmSync(mockDirectory, { recursive: true }));

it('shares a URL that resolves to a copy with the given name', async () => {
  await shareRecording('Été 50% #2 (микс).wav');

  const sharedPath = fileURLToPath(Share.open.mock.lastCall[0].url);
  expect(sharedPath).toBe(`${mockDirectory}/share/Été 50% #2 (микс).wav`);
  expect(readFileSync(sharedPath, 'utf8')).toBe('samples');
});

it('keeps only the latest copy', async () => {
  await shareRecording('First.wav');
  await shareRecording('Second.wav');

  expect(readdirSync(`${mockDirectory}/share`)).toEqual(['Second.wav']);
});
