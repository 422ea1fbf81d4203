import { createStore } from 'zustand/vanilla';
import { BEATS_PER_BAR } from '../models/beatGrid';
import { DECK_IDS, type DeckId, getOtherDeckId } from '../models/deck';
import { mapStems, STEM_NAMES, type StemRecord } from '../models/stems';
import type { DeckControls } from './deck/DeckControls';
import type { DeckPair } from './deck/DeckPair';
import {
  type KeyMatchSuggestion,
  suggestKeyMatch,
} from './deck/suggestKeyMatch';
import { convertMsToFrames } from './graph/time';
import type { Mixer } from './mixer/Mixer';
import type { Transition } from './Transition';

// Long enough to see the faders move, and short enough to hear as one change.
const FADER_RAMP_FRAMES = convertMsToFrames(200);
const CENTER_POSITION = 0;
const VOCAL_GAINS = mapStems<number>(stem => (stem === 'vocal' ? 1 : 0));
const INSTRUMENTAL_GAINS = mapStems(stem => 1 - VOCAL_GAINS[stem]);

export type MashupResult =
  | { status: 'restored' }
  | {
      status: 'blocked';
      reason: 'deckEmpty' | 'twoVocalTracks' | 'twoInstrumentals';
    }
  | ({ status: 'applied'; vocalDeckId: DeckId } & KeyMatchSuggestion);

/** MASHUP: plays one deck's vocal over the other deck's drums, bass and melody. */
export class Mashup {
  /** `vocalDeckId` is null unless a mashup is active. Unloading either deck ends it. */
  readonly store = createStore<{ vocalDeckId: DeckId | null }>(() => ({
    vocalDeckId: null,
  }));
  private previousGains: Record<DeckId, StemRecord<number>> | null = null;

  constructor(
    private readonly pair: DeckPair,
    private readonly mixer: Mixer,
    private readonly transition: Transition,
  ) {
    pair.addCommandListener(() => {
      if (this.previousGains && !pair.getBothControls()) this.clearMashup();
    });
  }

  /** Applies a mashup of the vocal track over the instrumental one, or restores the gains from before it. */
  toggleMashup(): MashupResult {
    if (this.previousGains) return this.restoreGains(this.previousGains);
    const decks = this.pair.getBothControls();
    if (!decks) return { status: 'blocked', reason: 'deckEmpty' };
    const vocalDeckIds = DECK_IDS.filter(deckId => decks[deckId].track.isVocal);
    if (vocalDeckIds.length === 0)
      return { status: 'blocked', reason: 'twoInstrumentals' };
    if (vocalDeckIds.length > 1)
      return { status: 'blocked', reason: 'twoVocalTracks' };
    return this.applyMashup(vocalDeckIds[0]);
  }

  /** Takes the vocal from `vocalDeckId`, whatever the tracks' labels. */
  applyMashup(vocalDeckId: DeckId): MashupResult {
    const decks = this.pair.getBothControls();
    if (!decks) return { status: 'blocked', reason: 'deckEmpty' };
    const { channels } = this.mixer;
    this.previousGains ??= {
      A: channels.A.store.getState().stemGains,
      B: channels.B.store.getState().stemGains,
    };
    this.transition.cancelTransition();
    this.pair.runCommand(frame => this.startDecks(decks, vocalDeckId, frame));
    this.pair.runCommand(frame => this.moveFaders(decks, vocalDeckId, frame));
    this.store.setState({ vocalDeckId });

    const { stores } = this.pair;
    const suggestion = suggestKeyMatch(
      stores[vocalDeckId].getState(),
      stores[getOtherDeckId(vocalDeckId)].getState(),
    );
    return { status: 'applied', vocalDeckId, ...suggestion };
  }

  private startDecks(
    decks: Record<DeckId, DeckControls>,
    vocalDeckId: DeckId,
    frame: number,
  ): void {
    this.pair.sync.enableSync(vocalDeckId, frame);
    for (const deckId of DECK_IDS) decks[deckId].playback.playOnNextBar(frame);
  }

  private moveFaders(
    decks: Record<DeckId, DeckControls>,
    vocalDeckId: DeckId,
    frame: number,
  ): void {
    for (const deckId of DECK_IDS) {
      const channel = this.mixer.channels[deckId];
      const gains = deckId === vocalDeckId ? VOCAL_GAINS : INSTRUMENTAL_GAINS;
      // A stem that is silent now and in the mashup must not be heard while its fader moves.
      const { stemMutes } = channel.store.getState();
      for (const stem of STEM_NAMES) {
        if (stemMutes[stem] && gains[stem] === 0) channel.setStemGain(stem, 0);
      }
      channel.rampStemGains(gains, frame, frame + FADER_RAMP_FRAMES);
      channel.setStemMutes(mapStems(() => false));
    }
    const barLengthFrames =
      BEATS_PER_BAR *
      decks[getOtherDeckId(vocalDeckId)].tempo.getBeatLengthFrames();
    this.mixer.crossfader.rampToPosition(
      CENTER_POSITION,
      frame,
      frame + barLengthFrames,
    );
  }

  private restoreGains(
    gains: Record<DeckId, StemRecord<number>>,
  ): MashupResult {
    this.pair.runCommand(frame => {
      for (const deckId of DECK_IDS) {
        this.mixer.channels[deckId].rampStemGains(
          gains[deckId],
          frame,
          frame + FADER_RAMP_FRAMES,
        );
      }
    });
    this.clearMashup();
    return { status: 'restored' };
  }

  private clearMashup(): void {
    this.previousGains = null;
    this.store.setState({ vocalDeckId: null });
  }
}
