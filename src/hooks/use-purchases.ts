import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import type { BillingService, Product, ProductId } from '@/services';

import { useTranslator } from './use-language';
import { showToast } from './use-notices';
import { useServices } from './use-services';
import { useSettings, useUpdateSettings } from './use-settings';

const FLAG_BY_PRODUCT = { remove_ads: 'adsRemoved', premium: 'premium' } as const;

type BillingResponse = Awaited<ReturnType<BillingService['restore']>>;

export interface Purchases {
  /** Empty while the store is unreachable. */
  products: Product[];
  isPending: boolean;
  isOwned: (productId: ProductId) => boolean;
  purchaseProduct: (productId: ProductId, onPurchased?: () => void) => void;
  restorePurchases: () => void;
}

/** Returns null if the entry point passed no billing service. No outcome clears an entitlement. */
export function usePurchases(): Purchases | null {
  const t = useTranslator();
  const { billing } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: products = [] } = useQuery({
    queryKey: ['products'],
    queryFn: billing ? () => billing.getProducts() : skipToken,
    staleTime: 0,
  });

  const { mutate, isPending } = useMutation({
    mutationFn: ({
      sendRequest,
    }: {
      sendRequest: () => Promise<BillingResponse>;
      onStored: () => void;
    }) => sendRequest(),
    onError: () => showToast(t('purchases.results.failed')),
    onSuccess: ({ result, productIds }, { onStored }) => {
      if (result !== 'purchased') return showToast(t(`purchases.results.${result}`));
      if (productIds.length === 0) return showToast(t('purchases.nothingToRestore'));
      updateSettings(Object.fromEntries(productIds.map((id) => [FLAG_BY_PRODUCT[id], true])), {
        onSuccess: onStored,
      });
    },
  });

  if (!billing) return null;
  return {
    products,
    isPending,
    isOwned: (productId) => settings[FLAG_BY_PRODUCT[productId]],
    purchaseProduct: (productId, onPurchased) =>
      mutate({
        sendRequest: async () => ({
          result: await billing.purchase(productId),
          productIds: [productId],
        }),
        onStored: () => {
          showToast(t('purchases.results.purchased'));
          onPurchased?.();
        },
      }),
    restorePurchases: () =>
      mutate({
        sendRequest: () => billing.restore(),
        onStored: () => showToast(t('purchases.restored')),
      }),
  };
}
