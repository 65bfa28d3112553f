import { CancelledError, fractionOf, type Job } from '@bike/logbook/pace';
import { createContext, Fragment, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  ChooseSheet,
  ConfirmSheet,
  PromptSheet,
  type ChooseOptions,
  type ConfirmOptions,
  type PromptOptions,
} from './dialog-sheets';
import { ProgressSheet, type Progress } from './ProgressSheet';

export interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** The trimmed text, or null when cancelled. */
  prompt: (options: PromptOptions) => Promise<string | null>;
  /** The chosen value, or null when cancelled. */
  choose: <Value>(options: ChooseOptions<Value>) => Promise<Value | null>;
  /** A feature's own sheet. `title` tells a double tap, which gets `cancelled`, from another question. */
  ask: <Answer>(
    title: string,
    cancelled: Answer,
    render: (onAnswer: (answer: Answer) => void) => ReactElement,
  ) => Promise<Answer>;
  /** Shows progress and Cancel once `work` turns out to be long, over any other dialog. False when cancelled. */
  showProgress: (title: string, work: (job: Job) => Promise<unknown>, note?: string) => Promise<boolean>;
}

interface OpenDialog {
  readonly title: string;
  readonly sheet: ReactElement;
}

const DialogContext = createContext<Dialogs | null>(null);

/** Dialogs show one at a time, in the order asked. */
function createDialogs(
  show: (dialog: OpenDialog | undefined) => void,
  setProgress: (progress: Progress | undefined) => void,
): Dialogs {
  let queue: OpenDialog[] = [];
  let asked = 0;

  function ask<Answer>(
    title: string,
    cancelled: Answer,
    render: (onAnswer: (answer: Answer) => void) => ReactElement,
  ): Promise<Answer> {
    // A double tap asks the same question twice.
    if (queue.some((dialog) => dialog.title === title)) return Promise.resolve(cancelled);
    return new Promise((resolve) => {
      const sheet = render((answer) => {
        queue = queue.filter((waiting) => waiting !== dialog);
        show(queue[0]);
        resolve(answer);
      });
      const dialog: OpenDialog = { title, sheet: <Fragment key={asked++}>{sheet}</Fragment> };
      queue.push(dialog);
      show(queue[0]);
    });
  }

  return {
    ask,
    confirm: (options) =>
      ask<boolean>(options.title, false, (onAnswer) => <ConfirmSheet {...options} onAnswer={onAnswer} />),
    prompt: (options) =>
      ask<string | null>(options.title, null, (onAnswer) => <PromptSheet {...options} onAnswer={onAnswer} />),
    choose: <Value,>(options: ChooseOptions<Value>) =>
      ask<Value | null>(options.title, null, (onAnswer) => <ChooseSheet {...options} onAnswer={onAnswer} />),
    async showProgress(title, work, note) {
      const controller = new AbortController();
      const onCancel = (): void => controller.abort();
      try {
        await work({
          signal: controller.signal,
          onProgress: (progress) => setProgress({ title, note, fraction: fractionOf(progress), onCancel }),
        });
        return true;
      } catch (error) {
        if (error instanceof CancelledError) return false;
        throw error;
      } finally {
        setProgress(undefined);
      }
    },
  };
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<OpenDialog>();
  const [progress, setProgress] = useState<Progress>();
  const dialogs = useMemo(() => createDialogs(setOpen, setProgress), []);
  return (
    <DialogContext value={dialogs}>
      {children}
      {open?.sheet}
      {progress && <ProgressSheet {...progress} />}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogProvider above it');
  return dialogs;
}
