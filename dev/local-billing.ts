import type { BillingService, Product, ProductId, PurchaseResult } from '@/services';

const RESPONSE_DELAY_MS = 250;

const PRODUCTS: Product[] = [
  { id: 'remove_ads', price: '$2.99' },
  { id: 'premium', price: '$6.99' },
];

/** `getResult` decides how the store answers each request. */
export function createLocalBilling(
  getResult: () => PurchaseResult,
  initiallyOwned: ProductId[] = [],
): BillingService {
  const ownedIds = new Set(initiallyOwned);

  async function waitForResult(): Promise<PurchaseResult> {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return getResult();
  }

  return {
    getProducts: async () => (getResult() === 'unavailable' ? [] : PRODUCTS),
    async purchase(productId) {
      const result = await waitForResult();
      if (result === 'purchased') ownedIds.add(productId);
      return result;
    },
    async restore() {
      const result = await waitForResult();
      return { result, productIds: result === 'purchased' ? [...ownedIds] : [] };
    },
  };
}
