export type AppVisibility = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (visibility: AppVisibility) => void) => () => void;
}
