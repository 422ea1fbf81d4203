import type { Interruption } from '../AudioBackend';
import type { DeckControls } from './DeckControls';

/** Stops the decks on one frame and resumes them on one frame, which keeps them in phase. */
export class InterruptionControl {
  private interruptedDecks: DeckControls[] = [];
  /** False when the last interruption found the decks paused already, as after unplugging headphones. */
  private canSystemResume = false;

  constructor(private readonly getReadyControls: () => DeckControls[]) {}

  handleInterruption(interruption: Interruption, frame: number): void {
    if (interruption === 'pause') this.pauseDecks(frame);
    else if (this.canSystemResume) this.resumeDecks(frame);
  }

  /** Resumes every interrupted deck if `deck` is one of them. */
  resumeWith(deck: DeckControls, frame: number): void {
    if (this.interruptedDecks.includes(deck)) this.resumeDecks(frame);
  }

  /** Forgets the interruption once the user has started a deck in another way or replaced its track. */
  discardIfSuperseded(frame: number): void {
    const decks = this.getReadyControls();
    const areStopped = decks.every(
      ({ playhead }) => playhead.getSpan(frame).motion === 'stopped',
    );
    this.interruptedDecks = this.interruptedDecks.filter(
      deck => areStopped && decks.includes(deck),
    );
  }

  private pauseDecks(frame: number): void {
    const decks = this.getReadyControls();
    const playingDecks = decks.filter(({ playback }) =>
      playback.isPlaying(frame),
    );
    this.canSystemResume = playingDecks.length > 0;
    if (this.canSystemResume) {
      // A deck that was still waiting for its quantized start has no phase to resume in.
      this.interruptedDecks = playingDecks.filter(
        ({ playhead }) => playhead.getSpan(frame).motion !== 'stopped',
      );
    }
    for (const { playback } of decks) playback.stop(frame);
  }

  private resumeDecks(frame: number): void {
    for (const { playback } of this.interruptedDecks) playback.resume(frame);
  }
}
