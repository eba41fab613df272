import type { KeepAwake, KeepAwakeTag } from '@/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  readonly activeTags = new Set<KeepAwakeTag>();

  activate(tag: KeepAwakeTag): () => void {
    this.activeTags.add(tag);
    return () => void this.activeTags.delete(tag);
  }
}
