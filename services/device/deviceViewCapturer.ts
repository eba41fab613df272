import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '../ViewCapturer';

export const deviceViewCapturer: ViewCapturer = {
  capturePng: async (view, { width, height }) => {
    // view-shot takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view, {
      format: 'png',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    // iOS returns a bare path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
};
