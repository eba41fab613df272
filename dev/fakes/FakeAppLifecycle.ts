import type { AppLifecycle, AppVisibility } from '@/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(visibility: AppVisibility) => void>();

  subscribe: AppLifecycle['subscribe'] = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setVisibility(visibility: AppVisibility): void {
    this.listeners.forEach(listener => listener(visibility));
  }
}
