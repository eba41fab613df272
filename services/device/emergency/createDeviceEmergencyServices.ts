import type { EmergencyServices } from '../../EmergencyServices';
import type { Logger } from '../../Logger';

export function createDeviceEmergencyServices(
  _logger: Logger
): EmergencyServices {
  return {};
}
