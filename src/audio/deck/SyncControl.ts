import type { StoreApi } from 'zustand/vanilla';
import { DECK_IDS, type DeckId, getOtherDeckId } from '../../models/deck';
import type { DeckControls } from './DeckControls';
import { type DeckState, getTempoRate, TEMPO_RANGE_PCT } from './DeckState';
import { computeSyncRate } from './sync';

/** The SYNC latch. The deck on which it is on follows the other deck's tempo. */
export class SyncControl {
  constructor(
    private readonly stores: Record<DeckId, StoreApi<DeckState>>,
    private readonly getBothControls: () => Record<DeckId, DeckControls> | null,
  ) {}

  getFollowerId(): DeckId | undefined {
    return DECK_IDS.find(deckId => this.stores[deckId].getState().isSynced);
  }

  enableSync(followerId: DeckId, frame: number): void {
    this.disableSync(getOtherDeckId(followerId));
    this.stores[followerId].setState({ isSynced: true });
    this.matchLeader(frame);
  }

  /** The deck keeps its tempo. */
  disableSync(deckId: DeckId): void {
    if (this.getFollowerId() === deckId)
      this.stores[deckId].setState({ isSynced: false });
  }

  /** Chooses half, equal or double time anew, and aligns the follower's phase. */
  matchLeader(frame: number): void {
    const followerId = this.getFollowerId();
    if (!followerId) return;
    this.matchTempo(followerId, frame, 1);
    this.getBothControls()?.[followerId].playhead.alignPhase(frame);
  }

  /** Follows a tempo change without switching between half, equal and double time. */
  followLeader(frame: number): void {
    const followerId = this.getFollowerId();
    if (!followerId) return;
    this.matchTempo(
      followerId,
      frame,
      getTempoRate(this.stores[followerId].getState()),
    );
  }

  /** A deck that is being heard must not take its tempo from the next track that is loaded beside it. */
  handleUnload(deckId: DeckId): void {
    this.disableSync(getOtherDeckId(deckId));
    const { status, tempoPct } = this.stores[deckId].getState();
    if (status !== 'loading') this.disableSync(deckId);
    if (Math.abs(tempoPct) > TEMPO_RANGE_PCT)
      this.stores[deckId].setState({ tempoPct: 0 });
  }

  private matchTempo(
    followerId: DeckId,
    frame: number,
    nearRate: number,
  ): void {
    const controls = this.getBothControls();
    if (!controls) return;
    const leaderId = getOtherDeckId(followerId);
    const leaderBpm =
      controls[leaderId].track.bpm *
      getTempoRate(this.stores[leaderId].getState());
    const rate = computeSyncRate(
      controls[followerId].track.bpm,
      leaderBpm,
      nearRate,
    );
    controls[followerId].tempo.setTempoPct(frame, (rate - 1) * 100);
  }
}
