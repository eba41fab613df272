export function VoicesScreen(): null {
  return null;
}
