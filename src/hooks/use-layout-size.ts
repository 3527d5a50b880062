import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Size } from '@/lib/geometry';

interface MeasuredViewProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size of a view, null before its first layout, and the props to give that view. */
export function useLayoutSize(): [Size | null, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);
  const updateSize = useLatestCallback(({ width, height }: Size) => {
    // A hidden screen reports a zero size.
    if (width > 0)
      setSize((current) =>
        current?.width === width && current.height === height ? current : { width, height },
      );
  });
  // Synchronous, so the content is in the first frame. `onLayout` comes later.
  useLayoutEffect(() => {
    if (ref.current) updateSize(ref.current.getBoundingClientRect());
  }, [updateSize]);

  return [size, { ref, onLayout: ({ nativeEvent }) => updateSize(nativeEvent.layout) }];
}
