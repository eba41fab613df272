import type { PermissionStatus } from './PermissionStatus';

export interface Notifier {
  /** Replaces the pending notification that has the same `id`. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the delivered notifications from the system tray. */
  dismissDelivered(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Calls `listener` with the id of each tapped notification, including one
   * that launched the app. Returns a function that removes `listener`.
   */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
