export interface Product {
  id: string;
  period: 'month' | 'year';
  /** As the store formats it, with its currency. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused';

/** Every call rejects when the store can't be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<{isPro: boolean}>;
  getEntitlement(): Promise<{isPro: boolean}>;
}
