export function ArticlesScreen(): null {
  return null;
}
