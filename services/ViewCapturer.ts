import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapturer {
  /** Renders `view` to a PNG of exactly `size` and returns its URI. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}
