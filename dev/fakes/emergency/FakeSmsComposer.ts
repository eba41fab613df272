import type { SmsComposer, SmsDraft } from '@/services/SmsComposer';

import type { ActivityLog } from '../ActivityLog';

export class FakeSmsComposer implements SmsComposer {
  readonly calls: SmsDraft[] = [];
  isAvailable = true;
  isFailing = false;
  /** How long the composer stays open. */
  openDurationMs = 400;

  constructor(private readonly activityLog: ActivityLog) {}

  async open(draft: SmsDraft): Promise<'closed' | 'unavailable'> {
    if (!this.isAvailable) return 'unavailable';
    if (this.isFailing) throw new Error('Simulated SMS composer failure');
    this.calls.push(draft);
    this.activityLog.report({
      title: 'Message composer',
      detail: `To: ${draft.recipients.join(', ')}\n${draft.body}`,
    });
    await new Promise(resolve => setTimeout(resolve, this.openDurationMs));
    return 'closed';
  }
}
