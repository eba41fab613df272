export function formatKilograms(grams: number): string {
  return String(Math.round(grams / 100) / 10);
}
