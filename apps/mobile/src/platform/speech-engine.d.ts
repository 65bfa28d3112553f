export interface SpeechOptions {
  readonly language: string;
  readonly onStart: () => void;
  /** Before each word. */
  readonly onBoundary: () => void;
  readonly onDone: () => void;
  readonly onStopped: () => void;
  readonly onError: (error: Error) => void;
}

export function speak(text: string, options: SpeechOptions): void;
export function stop(): Promise<void>;
