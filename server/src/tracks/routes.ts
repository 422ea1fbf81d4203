import { z } from 'zod';
import {
  idempotencyHeadersSchema,
  type RouteDefinitions,
} from '../http/routeDefinition.js';
import { manifestSchema } from '../models/manifest.js';
import {
  trackEditsSchema,
  trackIdSchema,
  trackListSchema,
  trackSchema,
  trackStemsSchema,
} from './schemas.js';

const trackParamsSchema = z.object({ trackId: trackIdSchema });

export const trackRoutes = {
  listTracks: {
    method: 'get',
    path: '/tracks',
    summary:
      "List the catalog in order, then the caller's tracks, newest first",
    status: 200,
    response: trackListSchema,
  },
  uploadTrack: {
    method: 'post',
    path: '/tracks',
    summary: 'Upload an audio file as the request body',
    query: z.object({ fileName: z.string().min(1).max(1024) }),
    headers: idempotencyHeadersSchema,
    body: 'binary',
    status: 201,
    response: trackSchema,
    errorCodes: [
      'quota_exceeded',
      'idempotency_conflict',
      'file_too_large',
      'unsupported_file',
      'track_too_long',
      'too_many_uploads',
      'storage_full',
    ],
  },
  getTrack: {
    method: 'get',
    path: '/tracks/:trackId',
    summary: 'Get a track',
    params: trackParamsSchema,
    status: 200,
    response: trackSchema,
    errorCodes: ['not_found'],
  },
  deleteTrack: {
    method: 'delete',
    path: '/tracks/:trackId',
    summary:
      "Delete one of the caller's tracks; an unfinished job is cancelled and refunded",
    params: trackParamsSchema,
    status: 204,
    errorCodes: ['not_found'],
  },
  saveTrackEdits: {
    method: 'put',
    path: '/tracks/:trackId/edits',
    summary: "Save the caller's edits and marks, unless newer ones are stored",
    params: trackParamsSchema,
    body: trackEditsSchema,
    status: 200,
    response: trackSchema,
    errorCodes: ['not_found'],
  },
  getTrackStems: {
    method: 'get',
    path: '/tracks/:trackId/stems',
    summary:
      'Get the manifest and the range of segments that the caller may download',
    params: trackParamsSchema,
    status: 200,
    response: trackStemsSchema,
    errorCodes: ['not_found', 'track_not_ready'],
  },
  downloadPackageFile: {
    method: 'get',
    path: '/tracks/:trackId/stems/:fileName',
    summary: 'Download a segment or the peaks file that the manifest lists',
    params: trackParamsSchema.extend({
      fileName: manifestSchema.shape.peaks.shape.fileName,
    }),
    status: 200,
    response: 'file',
    errorCodes: ['track_locked', 'not_found', 'track_not_ready'],
  },
  downloadArt: {
    method: 'get',
    path: '/tracks/:trackId/art',
    summary: 'Download the cover art as JPEG',
    params: trackParamsSchema,
    status: 200,
    response: 'file',
    errorCodes: ['not_found'],
  },
} as const satisfies RouteDefinitions;
