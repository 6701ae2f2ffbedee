import type { Entitlement, ProPeriod } from '@smart-trainer/core/account/entitlement';

export interface Product {
  period: ProPeriod;
  /** As the store words it. Null when no store is behind the service. */
  price: string | null;
}

/** A call that fails leaves the entitlement as it was, and throws an error fit for `describeError`. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(period: ProPeriod): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** The server's word, or the last known one when it cannot be had. */
  getEntitlement(): Promise<Entitlement>;
}
