export function RelatedArticles(_props: { itemId: string }): null {
  return null;
}
