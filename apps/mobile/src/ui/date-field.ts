export interface DateFieldProps {
  readonly label: string;
  readonly mode: 'date' | 'time';
  /** A clock's reading as if it were UTC, so that no zone changes it. NaN while a browser's field is incomplete. */
  readonly valueMs: number;
  /** Changes the day or the time of day, and gives only that part: a midnight, or the time since one. */
  readonly onChange: (partMs: number) => void;
  readonly error?: string | null;
}
