export function ComfortScreen(): null {
  return null;
}
