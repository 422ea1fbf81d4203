import type { StoreApi } from 'zustand/vanilla';
import { clampControl } from '../mixer/clampControl';
import type { Stretch } from '../stretch/StretchMap';
import type { Transport } from '../transport/Transport';
import {
  type DeckState,
  getTempoRate,
  SEMITONES_PER_OCTAVE,
} from './DeckState';
import type { Playhead } from './Playhead';

const MAX_NUDGE_RATIO = 0.08;

/** Turns a deck's tempo, nudge, key lock and key shift into its transport's rate and stretch. */
export class TempoControl {
  private nudgeAmount = 0;
  private stretch: Stretch | null = null;

  constructor(
    private readonly store: StoreApi<DeckState>,
    private readonly transport: Transport,
    private readonly playhead: Playhead,
  ) {}

  /** Returns the length of a beat in context frames, without a nudge. */
  getBeatLengthFrames(): number {
    return (
      this.playhead.grid.beatLengthFrames /
      Math.fround(getTempoRate(this.store.getState()))
    );
  }

  setTempoPct(frame: number, tempoPct: number): void {
    if (tempoPct === this.store.getState().tempoPct) return;
    this.store.setState({ tempoPct });
    this.applyRate(frame);
    if (this.updateStretch())
      this.transport.setStretchDebounced(frame, this.stretch);
  }

  setNudge(frame: number, amount: number): void {
    this.nudgeAmount = clampControl('amount', amount, -1, 1);
    this.applyRate(frame);
  }

  /** Does nothing during a scratch, which sets the rate itself. */
  applyRate(frame: number): void {
    if (this.playhead.getSpan(frame).motion === 'scratching') return;
    const rate =
      getTempoRate(this.store.getState()) *
      (1 + this.nudgeAmount * MAX_NUDGE_RATIO);
    this.transport.setRate({ frame, rate });
  }

  /** Call after the key lock, the key shift or the grid has changed. */
  applyStretch(frame: number): void {
    if (this.updateStretch()) this.transport.setStretch(frame, this.stretch);
  }

  /**
   * Resampling sets the pitch and the stretch supplies the rest of the tempo. Both rates are rounded as on
   * the audio thread, so that their product does not drift. Returns true if the stretch has changed.
   */
  private updateStretch(): boolean {
    const state = this.store.getState();
    const tempoRate = getTempoRate(state);
    const shiftRate = 2 ** (state.keyShiftSemitones / SEMITONES_PER_OCTAVE);
    const pitchRate = state.isKeyLocked ? shiftRate : shiftRate * tempoRate;
    const ratio = Math.fround(tempoRate) / Math.fround(pitchRate);
    const previous = this.stretch;
    this.stretch =
      ratio === 1 ? null : { ratio, grid: this.playhead.grid.beatGrid };
    return (
      this.stretch?.ratio !== previous?.ratio ||
      this.stretch?.grid !== previous?.grid
    );
  }
}
