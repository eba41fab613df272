export function EmergencySetupScreen(): null {
  return null;
}
