import { toTelUrl } from '@/domain/phoneNumbers';
import type { Dialer } from '@/services/Dialer';

import type { ActivityLog } from '../ActivityLog';

export class FakeDialer implements Dialer {
  /** The `tel:` URLs, in order. */
  readonly calls: string[] = [];
  isFailing = false;

  constructor(private readonly activityLog: ActivityLog) {}

  async dial(phone: string): Promise<void> {
    const url = toTelUrl(phone);
    if (this.isFailing) throw new Error(`Simulated failure to open "${url}"`);
    this.calls.push(url);
    this.activityLog.report({ title: 'Phone app', detail: url });
  }
}
