import { createStore, type StoreApi } from 'zustand/vanilla';
import { DECK_IDS, type DeckId } from '../models/deck';
import type { PlayableTrack } from '../models/PlayableTrack';
import type { FileStore } from '../services/platform/FileStore';
import type { KeyValueStore } from '../services/platform/KeyValueStore';
import type { AudioBackend, Interruption } from './AudioBackend';
import { connectEffects } from './deck/connectEffects';
import { createDeckStore } from './deck/createDeckStore';
import { Deck } from './deck/Deck';
import { DeckPair } from './deck/DeckPair';
import { isDeckActive } from './deck/DeckState';
import type { Effects } from './effects/Effects';
import { Mashup } from './Mashup';
import { Mixer } from './mixer/Mixer';
import { AuditionPlayer } from './players/AuditionPlayer';
import { PrepPlayer } from './players/PrepPlayer';
import { Recorder } from './recording/Recorder';
import { Sampler } from './sampler/Sampler';
import { Transition } from './Transition';
import type { TrackAccess } from './transport/TransportLoader';

// The mixer stays connected until the voices have rendered their stop, without which they are never freed.
const DISCONNECT_DELAY_MS = 100;

interface AudioEngineOptions extends TrackAccess {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  /** The prefix of the account's files and storage keys. */
  accountPath: string;
}

/** Everything that makes sound for one account. */
export class AudioEngine {
  /** A deck also counts as playing while its cue button or platter is held. */
  readonly store = createStore(() => ({ isAnyDeckPlaying: false }));
  readonly decks: Record<DeckId, Deck>;
  readonly mixer: Mixer;
  readonly effects: Effects;
  readonly sampler: Sampler;
  readonly recorder: Recorder;
  readonly transition: Transition;
  readonly mashup: Mashup;
  readonly audition: AuditionPlayer;
  readonly prepPlayer: PrepPlayer;
  private readonly backend: AudioBackend;
  private readonly pair: DeckPair;
  private readonly unsubscribeFromInterruptions: () => void;

  constructor({
    backend,
    packageReader,
    fileStore,
    keyValueStore,
    accountPath,
  }: AudioEngineOptions) {
    const access = { backend, packageReader };
    const mixer = new Mixer(backend);
    const deckStores = {
      A: createDeckStore(keyValueStore, `${accountPath}/decks/A`),
      B: createDeckStore(keyValueStore, `${accountPath}/decks/B`),
    };
    const pair = new DeckPair(access, deckStores, mixer.channels);

    this.backend = backend;
    this.pair = pair;
    this.decks = {
      A: new Deck('A', pair, backend),
      B: new Deck('B', pair, backend),
    };
    this.mixer = mixer;
    this.effects = mixer.effects;
    this.sampler = new Sampler(backend, mixer.masterInput);
    this.recorder = new Recorder({
      backend,
      mixer,
      fileStore,
      keyValueStore,
      accountPath,
    });
    this.transition = new Transition(backend, pair, mixer.crossfader);
    this.mashup = new Mashup(pair, mixer, this.transition);
    this.audition = new AuditionPlayer(access, mixer.previewInput);
    this.prepPlayer = new PrepPlayer(access, mixer.previewInput);

    connectEffects(pair, mixer.effects);
    pair.addCommandListener(() => this.publishState());
    this.coordinatePlayers();
    this.unsubscribeFromInterruptions =
      backend.session.subscribeToInterruptions(interruption =>
        this.handleInterruption(interruption),
      );
    void this.sampler.loadSamples();
  }

  /** Applies an edited grid, marks or metadata to the decks that hold the track. */
  updateTrack(track: PlayableTrack): void {
    for (const deckId of DECK_IDS) this.pair.loaders[deckId].updateTrack(track);
  }

  /** Removes the track from every deck and player. Call it before deleting the track's files. */
  unloadTrack(trackId: string): void {
    for (const deck of Object.values(this.decks)) {
      if (deck.store.getState().track?.id === trackId) deck.unload();
    }
    if (this.audition.store.getState().trackId === trackId)
      this.audition.stop();
    if (this.prepPlayer.store.getState().trackId === trackId)
      this.prepPlayer.unload();
  }

  dispose(): void {
    this.unsubscribeFromInterruptions();
    for (const deck of Object.values(this.decks)) deck.unload();
    this.audition.stop();
    this.prepPlayer.unload();
    this.recorder.dispose();
    const stopTimer = this.backend.startTimer(DISCONNECT_DELAY_MS, () => {
      stopTimer();
      this.mixer.dispose();
    });
  }

  private publishState(): void {
    const isAnyDeckPlaying = Object.values(this.decks).some(({ store }) =>
      isDeckActive(store.getState()),
    );
    if (isAnyDeckPlaying !== this.store.getState().isAnyDeckPlaying)
      this.store.setState({ isAnyDeckPlaying });
  }

  /** The players share the preview bus, so starting one of them or a deck stops the others. */
  private coordinatePlayers(): void {
    const { audition, prepPlayer, recorder } = this;
    for (const deck of Object.values(this.decks))
      this.watchPlayback(deck, isDeckActive);
    this.watchPlayback(audition, state => state.status === 'playing');
    this.watchPlayback(prepPlayer, state => state.isPlaying);
    this.watchPlayback(recorder.player, state => state.status === 'playing');
  }

  /** Holds the audio session while `player` plays, and stops the other players when it starts. */
  private watchPlayback<State>(
    player: { store: StoreApi<State> },
    isPlaying: (state: State) => boolean,
  ): void {
    let releasePlayback: (() => void) | undefined;
    player.store.subscribe((state, previous) => {
      if (isPlaying(state) === isPlaying(previous)) return;
      if (isPlaying(state)) {
        releasePlayback = this.backend.session.acquirePlayback();
        this.stopPlayers(player);
      } else {
        releasePlayback?.();
      }
    });
  }

  private stopPlayers(exemptPlayer?: object): void {
    const { audition, prepPlayer, recorder } = this;
    if (audition !== exemptPlayer) audition.stop();
    if (prepPlayer !== exemptPlayer) prepPlayer.pause();
    if (recorder.player !== exemptPlayer) recorder.player.pause();
  }

  private handleInterruption(interruption: Interruption): void {
    this.pair.runCommand(frame =>
      this.pair.interruptions.handleInterruption(interruption, frame),
    );
    if (interruption === 'pause') this.stopPlayers();
  }
}
