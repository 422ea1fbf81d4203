import type { Interruption } from '../AudioBackend';
import type { DeckControls } from './DeckControls';

/** Stops the decks on one frame and resumes them on one frame, which keeps them in phase. */
export class InterruptionControl {
  /** The track frame at which each interrupted deck stopped. */
  private readonly stopTrackFrames = new Map<DeckControls, number>();
  /** False when the last interruption found the decks paused already, as after unplugging headphones. */
  private canSystemResume = false;

  constructor(private readonly getReadyControls: () => DeckControls[]) {}

  handleInterruption(interruption: Interruption, frame: number): void {
    if (interruption === 'pause') this.pauseDecks(frame);
    else if (this.canSystemResume) this.resumeDecks(frame);
  }

  /** Resumes every interrupted deck if `deck` is one of them. */
  resumeWith(deck: DeckControls, frame: number): void {
    if (this.stopTrackFrames.has(deck)) this.resumeDecks(frame);
  }

  /** Discards every deck once one has started in another way, and a deck that was moved or unloaded. */
  discardIfSuperseded(frame: number): void {
    const decks = this.getReadyControls();
    const areStopped = decks.every(
      ({ playhead }) => playhead.getSpan(frame).motion === 'stopped',
    );
    for (const [deck, trackFrame] of this.stopTrackFrames) {
      const isUnchanged =
        decks.includes(deck) &&
        deck.playhead.getTrackFrame(frame) === trackFrame;
      if (!areStopped || !isUnchanged) this.stopTrackFrames.delete(deck);
    }
  }

  private pauseDecks(frame: number): void {
    const decks = this.getReadyControls();
    const playingDecks = decks.filter(({ playback }) =>
      playback.isPlaying(frame),
    );
    this.canSystemResume = playingDecks.length > 0;
    // A deck that was still waiting for its quantized start has no phase to resume in.
    const startedDecks = playingDecks.filter(
      ({ playhead }) => playhead.getSpan(frame).motion !== 'stopped',
    );
    for (const { playback } of decks) playback.stop(frame);
    for (const deck of startedDecks) {
      this.stopTrackFrames.set(deck, deck.playhead.getTrackFrame(frame));
    }
  }

  private resumeDecks(frame: number): void {
    for (const { playback } of this.stopTrackFrames.keys())
      playback.resume(frame);
  }
}
