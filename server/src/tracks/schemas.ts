import { z } from 'zod';
import { CAMELOT_KEYS } from '../models/camelot.js';
import { manifestSchema } from '../models/manifest.js';
import { mapStems } from '../models/stems.js';
import { MAX_TEXT_LENGTH } from '../models/trackText.js';

export const MAX_UPLOAD_BYTE_COUNT = 2 ** 30;
const TRACK_SOURCES = ['factory', 'curated', 'imported', 'generated'] as const;
const TRACK_STATUSES = [
  'uploading',
  'separating',
  'rendering',
  'ready',
  'failed',
] as const;

/** Fifteen minutes, and a second for encoder padding. */
const MAX_POSITION_MS = 901_000;

export const camelotKeySchema = z.enum(CAMELOT_KEYS).meta({ id: 'CamelotKey' });

export const trackIdSchema = z.string().min(1).max(64);

export const uploadByteCountSchema = z
  .int()
  .min(1)
  .max(MAX_UPLOAD_BYTE_COUNT)
  .meta({ id: 'UploadByteCount' });

const markSchema = z
  .object({
    id: z.string().min(1).max(100),
    name: z.string().trim().min(1).max(24).meta({ id: 'MarkName' }),
    positionMs: z.int().min(0).max(MAX_POSITION_MS),
    order: z.int().min(0).max(1000),
  })
  .meta({ id: 'MarkEdit' });

export const trackEditsSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1)
      .max(MAX_TEXT_LENGTH)
      .meta({ id: 'TrackTitle' })
      .optional(),
    bpm: z.number().min(20).max(400).meta({ id: 'TrackBpm' }).optional(),
    key: camelotKeySchema.optional(),
    gridOffsetMs: z.int().min(-MAX_POSITION_MS).max(MAX_POSITION_MS).optional(),
    isVocal: z.boolean().optional(),
    marks: z
      .array(markSchema)
      .max(8)
      .refine(
        marks => new Set(marks.map(mark => mark.id)).size === marks.length,
        'Mark ids must be unique',
      )
      .optional(),
    editedAt: z.iso
      .datetime()
      .describe("The client's time of the edit. The latest edit wins."),
  })
  .meta({
    id: 'TrackEdits',
    description:
      "Replaces the caller's earlier edits. An omitted field takes the analysed value.",
  });

export const trackSchema = z
  .object({
    id: z.string(),
    ownerId: z.string().nullable(),
    source: z.enum(TRACK_SOURCES).meta({ id: 'TrackSource' }),
    status: z.enum(TRACK_STATUSES).meta({
      id: 'TrackStatus',
      description:
        '`uploading` lasts until the separation job is created. `rendering` is a generated or catalog track without stems yet.',
    }),
    title: z.string(),
    artist: z.string().nullable(),
    genre: z.string().nullable(),
    durationMs: z.int().nullable(),
    bpm: z.number().nullable(),
    key: z.union([camelotKeySchema, z.null()]),
    isVocal: z.boolean().nullable(),
    gridOffsetMs: z.int(),
    isGridConfident: z
      .boolean()
      .describe(
        'False when the analysis was unsure and the caller has not changed the grid.',
      ),
    stemLevels: z.union([
      z.object(mapStems(() => z.number())).meta({
        id: 'StemLevels',
        description: 'RMS level relative to the loudest stem, from 0 to 1.',
      }),
      z.null(),
    ]),
    marks: z.array(
      z
        .object({ ...markSchema.shape, trackId: z.string() })
        .meta({ id: 'Mark' }),
    ),
    artUri: z
      .string()
      .nullable()
      .describe('A path on this server. It requires the bearer token.'),
    labelColor: z.string().describe('The #rrggbb placeholder for missing art.'),
    pairId: z.string().nullable(),
    locked: z.boolean(),
    editedAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Track' });

export const trackListSchema = z
  .object({ tracks: z.array(trackSchema) })
  .meta({ id: 'TrackList' });

export const trackStemsSchema = z
  .object({
    manifest: manifestSchema,
    firstSegmentIndex: z
      .int()
      .describe('The first segment that the caller may download.'),
    segmentCount: z
      .int()
      .describe(
        'The number of consecutive segments that the caller may download.',
      ),
    lockedAuditionStartMs: z
      .int()
      .nullable()
      .describe(
        'Where the audition of a locked track starts; null when the track is not locked.',
      ),
  })
  .meta({ id: 'TrackStems' });

export type MarkEdit = z.infer<typeof markSchema>;
export type Track = z.infer<typeof trackSchema>;
export type TrackEdits = z.infer<typeof trackEditsSchema>;
export type TrackStems = z.infer<typeof trackStemsSchema>;
