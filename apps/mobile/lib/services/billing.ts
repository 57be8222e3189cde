export type ProductId = 'pro_monthly' | 'pro_annual';

export interface Product {
  id: ProductId;
  price: number;
  /** As the store formats it, in the buyer's currency. */
  priceText: string;
}

export interface Purchase {
  productId: ProductId;
  receipt: string;
}

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves with null when the user cancels. */
  purchase(id: ProductId): Promise<Purchase | null>;
  restore(): Promise<Purchase[]>;
}
