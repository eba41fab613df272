export interface Activity {
  title: string;
  detail: string;
  imageUri?: string;
}

/** Receives what a fake was asked to do, so that the preview can show it. */
export class ActivityLog {
  private readonly listeners = new Set<(activity: Activity) => void>();

  report(activity: Activity): void {
    this.listeners.forEach(listener => listener(activity));
  }

  subscribe(listener: (activity: Activity) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
