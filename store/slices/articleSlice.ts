import type { SliceContext } from '../AppState';

export type ArticleSlice = Record<never, never>;

export function createArticleSlice(_context: SliceContext): ArticleSlice {
  return {};
}
