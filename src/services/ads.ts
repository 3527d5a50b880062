import type { ReactElement } from 'react';

export type BannerSlot = 'stats' | 'schedule';

export interface AdsService {
  /** Resolves with the view of a loaded banner, or null if there is none to show. */
  showBanner(slot: BannerSlot): Promise<ReactElement | null>;
  hideBanner(): void;
}
