import type { EmergencyServices } from '@/services/EmergencyServices';

import type { ActivityLog } from '../ActivityLog';

export type FakeEmergencyServices = EmergencyServices;

export function createFakeEmergencyServices(
  _activityLog: ActivityLog
): FakeEmergencyServices {
  return {};
}
