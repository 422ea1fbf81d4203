import type { Manifest } from '../../api/generated/types.gen';
import { Transport, type TransportOptions } from './Transport';

export type TrackAccess = Pick<TransportOptions, 'backend' | 'packageReader'>;

export type TrackError = 'manifestUnreadable' | 'segmentUnreadable';

interface TransportListener {
  /** Called periodically while a transport is ready. */
  onTick(transport: Transport): void;
  /** Called after the transport was unloaded, during loading or when playback reaches an unreadable segment. */
  onError(error: TrackError): void;
}

interface LoadRequest {
  configure(
    manifest: Manifest,
  ): Pick<TransportOptions, 'outputs' | 'playableRange' | 'wrapSource'>;
  onReady(transport: Transport, manifest: Manifest): void;
}

/** Owns at most one transport. A later `load` or `unload` cancels a load in progress. */
export class TransportLoader {
  private request: LoadRequest | null = null;
  private transport: Transport | null = null;
  private isReady = false;

  constructor(
    private readonly access: TrackAccess,
    private readonly listener: TransportListener,
  ) {}

  getReadyTransport(): Transport | null {
    return this.isReady ? this.transport : null;
  }

  /** Never rejects: a failure goes to `onError`. */
  async load(trackId: string, request: LoadRequest): Promise<void> {
    this.unload();
    this.request = request;
    const manifest = await this.access.packageReader
      .readManifest(trackId)
      .catch(() => null);
    if (this.request !== request) return;
    if (!manifest) return this.reportError('manifestUnreadable');

    const transport = new Transport({
      ...this.access,
      ...request.configure(manifest),
      trackId,
      manifest,
      onTick: () => this.handleTick(),
    });
    this.transport = transport;
    await transport.waitUntilReady();
    if (this.request !== request) return;
    if (transport.isAudioUnreadable())
      return this.reportError('segmentUnreadable');
    this.isReady = true;
    request.onReady(transport, manifest);
  }

  unload(): void {
    this.transport?.dispose();
    this.transport = null;
    this.request = null;
    this.isReady = false;
  }

  private handleTick(): void {
    const transport = this.getReadyTransport();
    if (transport?.isAudioUnreadable()) this.reportError('segmentUnreadable');
    else if (transport) this.listener.onTick(transport);
  }

  private reportError(error: TrackError): void {
    this.unload();
    this.listener.onError(error);
  }
}
