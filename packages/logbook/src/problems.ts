import type { FileDetail, FileFault } from '@bike/core/formats/file-error';
import type { BackupProblem } from './backup/problems.ts';
import type { HttpProblem } from './http/problems.ts';
import type { ImportProblem } from './import/problems.ts';
import type { MapProblem } from './maps/problems.ts';
import type { RecordingProblem } from './recording/problems.ts';
import type { RepairProblem } from './repair/problems.ts';
import type { PlanningProblem } from './routes/problems.ts';
import type { SensorProblem } from './sensors/problems.ts';
import type { SegmentProblem } from './segments/problems.ts';
import type { SerializationProblem } from './serialization/problems.ts';
import type { TripProblem } from './trips/problems.ts';

export type DeviceProblem =
  | { readonly code: 'disk-full' | 'code-missing' | 'database-newer' }
  /** `diagnosis` is the failure's own text, which is for a bug report. */
  | { readonly code: 'unexpected'; readonly diagnosis: string };

export interface FileProblem {
  readonly code: 'bad-file';
  readonly fault: FileFault;
  readonly detail: FileDetail | null;
}

/** What went wrong, as a code with its values. It is plain JSON, so it can be stored. `@bike/messages` words it. */
export type Problem =
  | BackupProblem
  | DeviceProblem
  | FileProblem
  | HttpProblem
  | ImportProblem
  | MapProblem
  | PlanningProblem
  | RecordingProblem
  | RepairProblem
  | SensorProblem
  | SegmentProblem
  | SerializationProblem
  | TripProblem;
