import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import type { AdsService, BannerSlot } from '@/services';

/** Takes no space unless the ads service has delivered a banner for the focused screen. */
export function BannerArea({ slot }: { slot: BannerSlot }): ReactNode {
  const { ads } = useServices();
  const { adsRemoved } = useSettings();
  const isFocused = useIsFocused();
  return ads && isFocused && !adsRemoved && <RequestedBanner ads={ads} slot={slot} />;
}

function RequestedBanner({ ads, slot }: { ads: AdsService; slot: BannerSlot }): ReactNode {
  const [banner, setBanner] = useState<ReactElement | null>(null);
  useEffect(() => {
    ads.showBanner(slot).then(setBanner, () => setBanner(null));
    return () => ads.hideBanner();
  }, [ads, slot]);
  return banner && <View testID="banner">{banner}</View>;
}
