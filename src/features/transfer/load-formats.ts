import { useEffect } from 'react';

/** The file format libraries are large, so they load on first use instead of at launch. */
export function loadFormats(): Promise<typeof import('./formats')> {
  return import('./formats');
}

/** Loads the libraries while the coach chooses a file. A failure surfaces when they are used. */
export function usePreloadedFormats(): void {
  useEffect(() => void loadFormats().catch(() => undefined), []);
}
