import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTranslator } from '@/hooks/use-language';
import { usePurchases } from '@/hooks/use-purchases';
import { findById } from '@/lib/collections';

const PRODUCT_ICONS = [
  ['remove_ads', 'eye-off-outline'],
  ['premium', 'star-outline'],
] as const;

export function PurchasesSection(): ReactNode {
  const t = useTranslator();
  const purchases = usePurchases();
  if (!purchases) return null;
  return (
    <RowGroup title={t('purchases.title')}>
      {PRODUCT_ICONS.map(([productId, icon]) => {
        const isOwned = purchases.isOwned(productId);
        const badgeLabel = isOwned
          ? t('purchases.owned')
          : findById(purchases.products, productId)?.price;
        return (
          <Row
            key={productId}
            icon={icon}
            title={t(`purchases.products.${productId}.name`)}
            subtitle={t(`purchases.products.${productId}.description`)}
            trailing={
              badgeLabel && <Badge label={badgeLabel} tone={isOwned ? 'positive' : 'neutral'} />
            }
            onPress={isOwned ? undefined : () => purchases.purchaseProduct(productId)}
            disabled={purchases.isPending}
            testID={`buy-${productId}`}
          />
        );
      })}
      <Row
        icon="refresh-outline"
        title={t('purchases.restore')}
        onPress={purchases.restorePurchases}
        disabled={purchases.isPending}
        testID="restore-purchases"
      />
    </RowGroup>
  );
}
