import type { SliceContext } from '../AppState';

export interface ArticleSlice {
  setArticleRead(articleId: string, isRead: boolean): Promise<boolean>;
}

export function createArticleSlice({ get }: SliceContext): ArticleSlice {
  return {
    setArticleRead: (articleId, isRead) =>
      get().applyChange(({ settings }) => {
        const otherIds = (settings.readArticleIds ?? []).filter(
          id => id !== articleId
        );
        const readArticleIds = isRead ? [...otherIds, articleId] : otherIds;
        return { settings: { ...settings, readArticleIds } };
      }),
  };
}
