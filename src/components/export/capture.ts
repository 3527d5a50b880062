import { PixelRatio, Platform, type View } from 'react-native';

import type { Size } from '@/lib/geometry';

export const IMAGE_SIZES = {
  standard: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
};

export type ImageShape = keyof typeof IMAGE_SIZES;

export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

/** The layout size at which a view covers exactly `pixelSize` physical pixels. */
export function convertToPoints(pixelSize: Size): Size {
  const pixelRatio = PixelRatio.get();
  return { width: pixelSize.width / pixelRatio, height: pixelSize.height / pixelRatio };
}

/** Returns a base64 PNG of `view` that measures exactly `pixelSize`. */
export async function captureView(view: View, pixelSize: Size): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  // view-shot takes points on iOS and pixels on other platforms.
  const size = Platform.OS === 'ios' ? convertToPoints(pixelSize) : pixelSize;
  return captureRef(view, { ...size, format: 'png', result: 'base64' });
}
