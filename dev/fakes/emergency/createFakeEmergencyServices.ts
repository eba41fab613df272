import type { ActivityLog } from '../ActivityLog';
import { FakeDialer } from './FakeDialer';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeSmsComposer } from './FakeSmsComposer';
import { FakeTorch } from './FakeTorch';

export interface FakeEmergencyServices {
  dialer: FakeDialer;
  keepAwake: FakeKeepAwake;
  locationProvider: FakeLocationProvider;
  smsComposer: FakeSmsComposer;
  torch: FakeTorch;
}

export function createFakeEmergencyServices(
  activityLog: ActivityLog
): FakeEmergencyServices {
  return {
    dialer: new FakeDialer(activityLog),
    keepAwake: new FakeKeepAwake(),
    locationProvider: new FakeLocationProvider(activityLog),
    smsComposer: new FakeSmsComposer(activityLog),
    torch: new FakeTorch(activityLog),
  };
}
