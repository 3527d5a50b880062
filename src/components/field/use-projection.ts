import { useMemo } from 'react';

import { createProjection, type FieldView, type Projection } from '@/lacrosse/field';
import type { Variant } from '@/lacrosse/formats';
import type { Size } from '@/lib/geometry';

/** Keeps its identity while the values are equal, so that an edit does not redraw the turf. */
export function useProjection(
  { mode, format }: Variant,
  { width, height }: Size,
  view?: FieldView,
): Projection {
  return useMemo(
    () => createProjection({ mode, format }, { width, height }, view),
    [mode, format, width, height, view],
  );
}
