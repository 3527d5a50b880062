import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/geometry';

/** Returns the size of a view, null before its first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports a zero size.
    if (width > 0)
      setSize((current) =>
        current?.width === width && current.height === height ? current : { width, height },
      );
  }

  return [size, handleLayout];
}
