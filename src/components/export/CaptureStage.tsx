import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/geometry';

import { captureView, convertToPoints } from './capture';

interface CaptureStageProps {
  pixelSize: Size;
  renderImage: (size: Size) => ReactNode;
  /** Called once, with the pending base64 PNG. */
  onCapture: (image: Promise<string>) => void;
}

/** Renders an image off screen at its true pixel size; capturing the preview would blur it. */
export function CaptureStage({
  pixelSize,
  renderImage,
  onCapture,
}: CaptureStageProps): ReactElement {
  const viewRef = useRef<View>(null);
  const hasCapturedRef = useRef(false);
  const size = convertToPoints(pixelSize);

  function handleLayout(): void {
    if (hasCapturedRef.current) return;
    hasCapturedRef.current = true;
    // onLayout can precede the mounting of the native views by one frame.
    requestAnimationFrame(
      () => viewRef.current && onCapture(captureView(viewRef.current, pixelSize)),
    );
  }

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={viewRef} collapsable={false} onLayout={handleLayout} style={size}>
        {renderImage(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10000 },
});
