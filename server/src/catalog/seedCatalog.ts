import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { jobs, tracks } from '../db/schema.js';
import { updateTrack } from '../tracks/updates.js';
import { renderCoverArt } from '../worker/generation/art/renderCoverArt.js';
import type { CatalogPreset } from './presets.js';

function queueCatalogTrack(
  database: Database,
  preset: CatalogPreset,
  catalogIndex: number,
): void {
  const { id } = preset;
  const columns = {
    source: preset.source,
    status: 'rendering',
    title: preset.title,
    artist: preset.artist,
    genre: preset.genre,
    durationMs: preset.durationMs,
    bpm: preset.bpm,
    key: preset.key,
    isVocal: preset.isVocal,
    pairId: preset.pairId,
    catalogIndex,
  } as const;
  database.transaction(() => {
    database
      .insert(tracks)
      .values({ id, ...columns })
      .onConflictDoUpdate({ target: tracks.id, set: columns })
      .run();
    database
      .insert(jobs)
      .values({ id: randomUUID(), trackId: id, type: 'generate' })
      .run();
  });
}

/** A track whose art fails keeps its placeholder colour until the next start. */
async function seedArt(
  { database, media, logger }: AppContext,
  preset: CatalogPreset,
): Promise<void> {
  try {
    await writeFile(
      media.getArtPath(preset.id),
      await renderCoverArt(preset.art),
    );
    updateTrack(database, preset.id, { hasArt: true });
  } catch (error) {
    logger.warn(
      { err: error, trackId: preset.id },
      'Could not render cover art',
    );
  }
}

/** Gives each preset a row and art, and queues a job for each track that is new or has failed. */
export async function seedCatalog(context: AppContext): Promise<void> {
  const { database, catalogPresets } = context;
  await Promise.all(
    catalogPresets.map(async (preset, catalogIndex) => {
      const track = database
        .select()
        .from(tracks)
        .where(eq(tracks.id, preset.id))
        .get();
      if (!track || track.status === 'failed')
        queueCatalogTrack(database, preset, catalogIndex);
      if (!track?.hasArt) await seedArt(context, preset);
    }),
  );
}
