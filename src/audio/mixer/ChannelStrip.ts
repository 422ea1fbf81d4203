import { createStore } from 'zustand/vanilla';
import {
  mapStems,
  STEM_NAMES,
  type StemName,
  type StemRecord,
} from '../../models/stems';
import type { AudioBackend, AudioGraph } from '../AudioBackend';
import { convertDbToGain } from '../graph/decibels';
import type { GraphNode } from '../graph/nodes';
import { SmoothedGain } from '../graph/SmoothedGain';
import { AutomatedFader, type FaderCurve } from './AutomatedFader';
import { BipolarFilter } from './BipolarFilter';
import {
  type ChannelState,
  INITIAL_CHANNEL_STATE,
  isStemEnabled,
} from './ChannelState';
import { clampControl } from './clampControl';
import { EQ_RANGE_DB, type EqBand, Equalizer } from './Equalizer';
import { LevelMeter } from './LevelMeter';

const LINEAR_CURVE: FaderCurve = {
  computeGain: position => position,
  segmentCount: 1,
};

interface StemPath {
  fader: AutomatedFader;
  mute: SmoothedGain;
  meter: LevelMeter;
}

function createStemPath(graph: AudioGraph, output: GraphNode): StemPath {
  const fader = new AutomatedFader(graph, LINEAR_CURVE, 1);
  const mute = new SmoothedGain(graph, 1);
  const meter = new LevelMeter(graph);
  graph.keepAlive(fader.node);
  fader.node.connect(mute.node).connect(meter.node).connect(output);
  return { fader, mute, meter };
}

/** One deck's path up to the crossfader: stem faders and mutes, loudness gain, EQ and filter. */
export class ChannelStrip {
  readonly store = createStore<ChannelState>(() => INITIAL_CHANNEL_STATE);
  readonly stemInputs: StemRecord<GraphNode>;
  readonly output: GraphNode;
  /** The same signal, for the headphones. */
  readonly cueOutput: GraphNode;
  private readonly stems: StemRecord<StemPath>;
  private readonly loudness: SmoothedGain;
  private readonly equalizer: Equalizer;
  private readonly filter: BipolarFilter;
  private readonly meter: LevelMeter;

  constructor(backend: AudioBackend) {
    this.loudness = new SmoothedGain(backend, 1);
    this.stems = mapStems(() => createStemPath(backend, this.loudness.node));
    this.stemInputs = mapStems(stem => this.stems[stem].fader.node);
    this.equalizer = new Equalizer(backend, this.loudness.node);
    this.filter = new BipolarFilter(backend, this.equalizer.output);
    this.meter = new LevelMeter(backend);
    this.output = this.filter.output.connect(this.meter.node);
    this.cueOutput = this.filter.output;
  }

  /** Returns the fader's gain that is sounding now. */
  getStemGain(stem: StemName): number {
    return this.stems[stem].fader.getPosition();
  }

  /** Returns the meter reading after the stem's fader and mute, from 0 to 1. */
  getStemLevel(stem: StemName): number {
    return this.stems[stem].meter.getLevel();
  }

  /** Returns the meter reading before the crossfader, from 0 to 1. */
  getLevel(): number {
    return this.meter.getLevel();
  }

  /** Cancels the stem's ramp. */
  setStemGain(stem: StemName, requestedGain: number): void {
    const gain = clampControl('gain', requestedGain, 0, 1);
    this.stems[stem].fader.setPosition(gain);
    this.store.setState(state => ({
      stemGains: { ...state.stemGains, [stem]: gain },
    }));
  }

  /** Moves the four faders linearly. A past `startFrame` means now. */
  rampStemGains(
    stemGains: StemRecord<number>,
    startFrame: number,
    endFrame: number,
  ): void {
    for (const stem of STEM_NAMES) {
      const { fader } = this.stems[stem];
      fader.rampToPosition(stemGains[stem], startFrame, endFrame);
    }
    this.store.setState({ stemGains });
  }

  toggleStemMute(stem: StemName): void {
    const { stemMutes } = this.store.getState();
    this.setStemMutes({ ...stemMutes, [stem]: !stemMutes[stem] });
  }

  setStemMutes(stemMutes: StemRecord<boolean>): void {
    this.applyChange({ stemMutes });
  }

  setStemSolo(stem: StemName, isSoloed: boolean): void {
    const { stemSolos } = this.store.getState();
    this.applyChange({ stemSolos: { ...stemSolos, [stem]: isSoloed } });
  }

  resetStems(): void {
    const { stemGains, stemMutes, stemSolos } = INITIAL_CHANNEL_STATE;
    for (const stem of STEM_NAMES) this.setStemGain(stem, stemGains[stem]);
    this.applyChange({ stemMutes, stemSolos });
  }

  setLoudnessGainDb(gainDb: number): void {
    this.loudness.setGain(convertDbToGain(gainDb));
  }

  setEqGainDb(band: EqBand, requestedDb: number): void {
    const gainDb = clampControl(
      'gainDb',
      requestedDb,
      -EQ_RANGE_DB,
      EQ_RANGE_DB,
    );
    const { eqGainsDb } = this.store.getState();
    this.applyChange({ eqGainsDb: { ...eqGainsDb, [band]: gainDb } });
  }

  toggleEqKill(band: EqBand): void {
    const { eqKills } = this.store.getState();
    this.applyChange({ eqKills: { ...eqKills, [band]: !eqKills[band] } });
  }

  setFilterPosition(position: number): void {
    const filterPosition = clampControl('position', position, -1, 1);
    this.filter.setPosition(filterPosition);
    this.store.setState({ filterPosition });
  }

  toggleCue(): void {
    this.store.setState(({ isCued }) => ({ isCued: !isCued }));
  }

  private applyChange(change: Partial<ChannelState>): void {
    const state = { ...this.store.getState(), ...change };
    for (const stem of STEM_NAMES) {
      this.stems[stem].mute.setAudible(isStemEnabled(state, stem));
    }
    this.equalizer.setGains(band =>
      state.eqKills[band] ? 0 : convertDbToGain(state.eqGainsDb[band]),
    );
    this.store.setState(state);
  }
}
