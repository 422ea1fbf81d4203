import type { AppContext } from '../context.js';
import type { ApiRouter } from '../http/ApiRouter.js';
import { deleteTrack } from './deletion.js';
import { getDownloadPath, getTrackStems } from './downloads.js';
import { saveTrackEdits } from './edits.js';
import { getTrack, getTrackView, listTracks } from './queries.js';
import { trackRoutes } from './routes.js';
import { UploadReceiver } from './UploadReceiver.js';

export function addTrackRoutes(router: ApiRouter, context: AppContext): void {
  const { database, media } = context;
  const uploadReceiver = new UploadReceiver(database, media);

  router.addRoute(trackRoutes.listTracks, ({ userId }) => ({
    tracks: listTracks(database, userId),
  }));
  router.addRoute(
    trackRoutes.uploadTrack,
    async ({ userId, headers, query, body }) => {
      const trackId = await uploadReceiver.receiveUpload({
        userId,
        idempotencyKey: headers['idempotency-key'],
        fileName: query.fileName,
        body,
      });
      return getTrack(database, userId, trackId);
    },
  );
  router.addRoute(trackRoutes.getTrack, ({ userId, params }) =>
    getTrack(database, userId, params.trackId),
  );
  router.addRoute(trackRoutes.deleteTrack, ({ userId, params }) =>
    deleteTrack(context, userId, params.trackId),
  );
  router.addRoute(trackRoutes.saveTrackEdits, ({ userId, params, body }) => {
    saveTrackEdits(database, userId, params.trackId, body);
    return getTrack(database, userId, params.trackId);
  });
  router.addRoute(trackRoutes.getTrackStems, ({ userId, params }) =>
    getTrackStems(media, getTrackView(database, userId, params.trackId)),
  );
  router.addRoute(trackRoutes.downloadPackageFile, ({ userId, params }) => {
    const view = getTrackView(database, userId, params.trackId);
    return getDownloadPath(media, view, params.fileName);
  });
  router.addRoute(trackRoutes.downloadArt, ({ userId, params }) =>
    media.getArtPath(getTrack(database, userId, params.trackId).id),
  );
}
