import type { Dialer } from './Dialer';
import type { KeepAwake } from './KeepAwake';
import type { LocationProvider } from './LocationProvider';
import type { SmsComposer } from './SmsComposer';
import type { Torch } from './Torch';

export interface EmergencyServices {
  dialer: Dialer;
  keepAwake: KeepAwake;
  locationProvider: LocationProvider;
  smsComposer: SmsComposer;
  torch: Torch;
}
