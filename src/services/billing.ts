export type ProductId = 'remove_ads' | 'premium';

export interface Product {
  id: ProductId;
  /** Formatted by the store, with its currency. */
  price: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed' | 'unavailable';

export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** On `purchased`, `productIds` lists what the store account owns. */
  restore(): Promise<{ result: PurchaseResult; productIds: ProductId[] }>;
}
