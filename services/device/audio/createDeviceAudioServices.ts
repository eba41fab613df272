import type { AudioServices } from '../../AudioServices';
import type { Logger } from '../../Logger';

export function createDeviceAudioServices(_logger: Logger): AudioServices {
  throw new Error('The audio adapters are not implemented');
}
