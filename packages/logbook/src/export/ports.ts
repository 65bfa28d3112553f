import type { TurnCue } from '@bike/routing/cues/turn-cue';

/** The words that go into the files that a rider exports or shares, in the rider's language. */
export interface FileWords {
  /** The title of a photo's or video's pin. They are numbered from 1. */
  pin(kind: 'photo' | 'video', number: number): string;
  /** What a bike computer shows at a turn of a course. */
  turn(cue: TurnCue): string;
  /** For a file whose trip's name has no character that a file's name may hold. */
  untitledFile(): string;
  /** For a shared ride whose name told only its starting place or time. */
  untitledRide(): string;
  /** The file name of Export everything, without its extension. */
  archive(localDate: string): string;
}

export interface ExportPorts {
  readonly fileWords: FileWords;
}
