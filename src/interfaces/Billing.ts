import type { PlanId } from '@/schemas/upgrade';

export interface Plan {
  id: PlanId;
  /** The price as the app store formats it, in the buyer's currency. */
  formattedPrice: string;
}

export interface PurchaseResult {
  /** A `pending` purchase awaits an approval or a cash payment, and grants nothing yet. */
  status: 'purchased' | 'pending' | 'cancelled';
}

/** The app store's billing. The store verifies purchases. Each method rejects when it fails. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  /** Shows the payment sheet. Resolves `purchased` after the transaction is acknowledged. */
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Synchronises with the store account, which may show a sign-in, and returns the active plans. */
  restore: () => Promise<PlanId[]>;
  /** Returns the active plans without a prompt. An empty array revokes the upgrade. */
  getEntitlements: () => Promise<PlanId[]>;
}
