import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  synthesizeFile,
  synthesizeFileWithArt,
} from '../../../test/support/signals.js';
import { readTags } from './readTags.js';

/** An upload is stored without its extension. */
async function createUpload(extension, tags, extraArguments = []) {
  const tagArguments = Object.entries(tags).flatMap(([name, value]) => [
    '-metadata',
    `${name}=${value}`,
  ]);
  const filePath = await synthesizeFile(`song.${extension}`, 'sine=d=1', [
    ...tagArguments,
    ...extraArguments,
  ]);
  const uploadPath = path.join(path.dirname(filePath), 'upload');
  await rename(filePath, uploadPath);
  return uploadPath;
}

it.each([
  ['mp3', []],
  ['m4a', []],
  ['flac', []],
  ['wav', []],
  ['aiff', ['-write_id3v2', '1']],
])('reads the tags of %s as plain text', async (extension, extraArguments) => {
  const tags = {
    title: '-y "夜" <b>&</b> ../🎧',
    artist: "Beyoncé d'Été",
    genre: 'Deep House',
  };
  const uploadPath = await createUpload(extension, tags, extraArguments);

  expect(await readTags(uploadPath, 'ignored.mp3')).toEqual({
    ...tags,
    art: null,
  });
});

it('takes the title from the file name when the tag is blank', async () => {
  const uploadPath = await createUpload('m4a', { title: ' ' });

  expect(await readTags(uploadPath, 'Été 50% #2 (микс).m4a')).toEqual({
    title: 'Été 50% #2 (микс)',
    artist: null,
    genre: null,
    art: null,
  });
});

it.each(['mp3', 'm4a', 'flac'])(
  'converts the wide PNG art of %s to a square JPEG',
  async extension => {
    const filePath = await synthesizeFileWithArt(
      `song.${extension}`,
      'sine=d=1',
    );

    const { art } = await readTags(filePath, 'song');

    expect(await sharp(art).metadata()).toMatchObject({
      format: 'jpeg',
      width: 600,
      height: 600,
    });
  },
);

it('ignores corrupt art', async () => {
  const filePath = await synthesizeFileWithArt('song.mp3', 'sine=d=1');
  const content = await readFile(filePath);
  content.write('corrupt image header', content.indexOf('IHDR'));
  await writeFile(filePath, content);

  expect(await readTags(filePath, 'song.mp3')).toMatchObject({
    title: 'song',
    art: null,
  });
});
