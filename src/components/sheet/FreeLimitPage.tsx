import { useState, type ReactElement } from 'react';

import { FREE_LIMITS } from '@/constants/limits';
import { useTranslator } from '@/hooks/use-language';
import { usePurchases } from '@/hooks/use-purchases';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { ConfirmPage } from './ConfirmPage';
import { SheetPage } from './SheetPage';

interface SavedItem {
  id: string;
  name: string;
  detail: string;
}

interface FreeLimitPageProps {
  kind: keyof typeof FREE_LIMITS;
  savedItems: SavedItem[];
  /** Retries the blocked save, after buying Premium or in place of `replacedId`. */
  onSave: (replacedId?: string) => void;
}

export function FreeLimitPage({ kind, savedItems, onSave }: FreeLimitPageProps): ReactElement {
  const t = useTranslator();
  const purchases = usePurchases();
  const [replaced, setReplaced] = useState<SavedItem | null>(null);

  if (replaced) {
    return (
      <ConfirmPage
        title={t('purchases.replaceNamed', { name: replaced.name })}
        message={t('purchases.replaceMessage')}
        confirmLabel={t('common.replace')}
        isDestructive
        onConfirm={() => onSave(replaced.id)}
        onCancel={() => setReplaced(null)}
      />
    );
  }
  return (
    <SheetPage
      title={t(`purchases.limitReached.${kind}`, { limit: FREE_LIMITS[kind] })}
      footer={
        purchases && (
          <Button
            label={joinDetails(
              t('purchases.getPremium'),
              findById(purchases.products, 'premium')?.price,
            )}
            disabled={purchases.isPending}
            onPress={() => purchases.purchaseProduct('premium', () => onSave())}
            testID="limit-premium"
          />
        )
      }
    >
      <AppText testID="free-limit">
        {t(purchases ? 'purchases.limitWithPremium' : 'purchases.limitWithoutPremium')}
      </AppText>
      <RowGroup title={t('purchases.replaceSaved')}>
        {savedItems.map((item) => (
          <Row
            key={item.id}
            title={item.name}
            subtitle={item.detail}
            onPress={() => setReplaced(item)}
            testID="limit-replace"
          />
        ))}
      </RowGroup>
    </SheetPage>
  );
}
