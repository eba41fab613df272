export function PeriodBanner(): null {
  return null;
}
