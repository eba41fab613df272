import type { StatusKind } from '@/content/formatStatusMessage';

import type { LocationProblem } from './resolveLocation';

export interface ComposedMessage {
  stage: 'composed';
  kind: StatusKind;
  outcome: 'opened' | 'unavailable' | 'failed';
  body: string;
  recipients: string[];
  locationProblem: LocationProblem | null;
  /** The numbers whose individual composer has been opened. */
  openedPhones: string[];
}

export type MessageState =
  | { stage: 'idle' }
  | { stage: 'loading' }
  | { stage: 'noContacts' | 'unreadable'; kind: StatusKind }
  | { stage: 'locating'; kind: StatusKind; startedAtMs: number }
  | ComposedMessage;
