export type KeepAwakeTag = 'light' | 'alarm';

export interface KeepAwake {
  /** Keeps the screen on until the function returned for every tag is called. */
  activate(tag: KeepAwakeTag): () => void;
}
