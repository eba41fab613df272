import type { EmergencyServices } from '../../EmergencyServices';
import type { Logger } from '../../Logger';
import { createDeviceKeepAwake } from './createDeviceKeepAwake';
import { createDeviceLocationProvider } from './createDeviceLocationProvider';
import { createDeviceTorch } from './createDeviceTorch';
import { deviceDialer } from './deviceDialer';
import { deviceSmsComposer } from './deviceSmsComposer';

export function createDeviceEmergencyServices(
  logger: Logger
): EmergencyServices {
  return {
    dialer: deviceDialer,
    keepAwake: createDeviceKeepAwake(logger),
    locationProvider: createDeviceLocationProvider(logger),
    smsComposer: deviceSmsComposer,
    torch: createDeviceTorch(logger),
  };
}
