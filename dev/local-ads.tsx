import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { useLanguage } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';
import type { AdsService } from '@/services';

export type AdsBehavior = 'loaded' | 'slow' | 'failed';

function PlaceholderBanner(): ReactElement {
  const colors = useColors();
  const label = useLanguage() === 'ko' ? '광고' : 'Advertisement';
  return (
    <View style={[layout.center, { height: 50, backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="caption" color="inkMuted">
        {label}
      </AppText>
    </View>
  );
}

export function createLocalAds(getBehavior: () => AdsBehavior): AdsService {
  return {
    showBanner(slot) {
      const behavior = getBehavior();
      if (behavior === 'failed') return Promise.reject(new Error(`No banner for slot=${slot}`));
      return behavior === 'slow'
        ? new Promise(() => undefined)
        : Promise.resolve(<PlaceholderBanner />);
    },
    // The placeholder holds no resources to release.
    hideBanner: () => undefined,
  };
}
