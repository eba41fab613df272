import type { Notifier } from '@/services/Notifier';
import type { PermissionStatus } from '@/services/PermissionStatus';

interface ScheduledNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
}

export class FakeNotifier implements Notifier {
  scheduledNotifications: ScheduledNotification[] = [];
  deliveredIds: string[] = [];
  permission: PermissionStatus = 'granted';
  isScheduleFailing = false;
  private tapListener: ((id: string) => void) | null = null;
  private pendingTapId: string | null = null;

  async schedule(
    id: string,
    date: Date,
    title: string,
    body: string
  ): Promise<void> {
    if (this.isScheduleFailing)
      throw new Error(`Simulated schedule failure for id "${id}"`);
    await this.cancel(id);
    this.scheduledNotifications.push({ id, date, title, body });
  }

  async cancel(id: string): Promise<void> {
    this.scheduledNotifications = this.scheduledNotifications.filter(
      other => other.id !== id
    );
  }

  async dismissDelivered(): Promise<void> {
    this.deliveredIds = [];
  }

  async getScheduledIds(): Promise<string[]> {
    return this.scheduledNotifications.map(({ id }) => id);
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  subscribeToTaps(listener: (id: string) => void): () => void {
    this.tapListener = listener;
    if (this.pendingTapId) listener(this.pendingTapId);
    this.pendingTapId = null;
    return () => (this.tapListener = null);
  }

  /** A tap before the first subscription simulates a cold start. */
  simulateTap(id: string): void {
    if (this.tapListener) this.tapListener(id);
    else this.pendingTapId = id;
  }
}
