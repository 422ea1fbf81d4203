import type { StoreApi } from 'zustand/vanilla';
import { DECK_IDS, type DeckId, getOtherDeckId } from '../../models/deck';
import type { ChannelStrip } from '../mixer/ChannelStrip';
import { getCommandFrame } from '../transport/scheduling';
import type { TrackAccess } from '../transport/TransportLoader';
import type { DeckControls } from './DeckControls';
import { DeckLoader } from './DeckLoader';
import type { DeckState } from './DeckState';
import { InterruptionControl } from './InterruptionControl';
import { SyncControl } from './SyncControl';

type Command = (frame: number) => void;

/** Both decks. Every command passes through here, so that what it causes on either deck shares one frame. */
export class DeckPair {
  readonly loaders: Record<DeckId, DeckLoader>;
  readonly sync: SyncControl;
  readonly interruptions = new InterruptionControl(() =>
    this.getReadyControls(),
  );
  private readonly commandListeners: Command[] = [];
  private rollDeckIds: readonly DeckId[] = [];

  constructor(
    private readonly access: TrackAccess,
    readonly stores: Record<DeckId, StoreApi<DeckState>>,
    channels: Record<DeckId, ChannelStrip>,
  ) {
    this.sync = new SyncControl(stores, () => this.getBothControls());
    this.loaders = {
      A: this.createLoader('A', channels.A),
      B: this.createLoader('B', channels.B),
    };
  }

  /** Returns null unless the deck is ready. */
  getControls(deckId: DeckId): DeckControls | null {
    return this.loaders[deckId].controls;
  }

  /** Returns null unless both decks are ready. */
  getBothControls(): Record<DeckId, DeckControls> | null {
    const A = this.getControls('A');
    const B = this.getControls('B');
    return A && B && { A, B };
  }

  /** `listener` runs after every command, with the command's frame. */
  addCommandListener(listener: Command): void {
    this.commandListeners.push(listener);
  }

  /** These decks roll whenever they play, also after a start or a jump. */
  setRollDeckIds(deckIds: readonly DeckId[]): void {
    this.runCommand(() => {
      this.rollDeckIds = deckIds;
    });
  }

  runCommand(command: Command): void {
    const frame = getCommandFrame(this.access.backend);
    command(frame);
    this.sync.followLeader(frame);
    this.interruptions.discardIfSuperseded(frame);

    const decks = this.getReadyControls();
    for (const deck of decks) deck.quantizer.followOtherDeck(frame);
    this.applyRoll(frame);
    // Both decks start their voices before either spends time on filling its queues.
    for (const deck of decks) deck.transport.startVoices();
    for (const deck of decks) deck.transport.update();
    for (const deck of decks) deck.publishState(frame);
    for (const listener of this.commandListeners) listener(frame);
  }

  private applyRoll(frame: number): void {
    for (const deckId of DECK_IDS) {
      const isRolling = this.rollDeckIds.includes(deckId);
      this.getControls(deckId)?.loops.setRoll(frame, isRolling);
    }
  }

  private getReadyControls(): DeckControls[] {
    return DECK_IDS.flatMap(deckId => this.getControls(deckId) ?? []);
  }

  private createLoader(deckId: DeckId, channel: ChannelStrip): DeckLoader {
    const getOtherClock = (frame: number) =>
      this.getControls(getOtherDeckId(deckId))?.playhead.getBeatClock(frame) ??
      null;
    return new DeckLoader(this.access, this.stores[deckId], channel, {
      getOtherClock,
      getSyncClock: frame =>
        this.sync.getFollowerId() ? getOtherClock(frame) : null,
      runCommand: command => this.runCommand(command),
      onGridChange: frame => this.sync.matchLeader(frame),
      onUnload: () => this.sync.handleUnload(deckId),
    });
  }
}
