/** Highest rank first. */
export const PLAN_IDS = ['lifetime', 'yearly', 'monthly'] as const;

export const PLAN_LABELS = {
  lifetime: { name: 'Lifetime', terms: 'Pay once' },
  yearly: { name: 'Yearly', terms: 'Renews every year' },
  monthly: { name: 'Monthly', terms: 'Renews every month' },
} as const;

export const BILLING_QUERY_TIMEOUT_MS = 10_000;
/** A purchase or a restore waits for the user, who may be typing a card number or a password. */
export const BILLING_PROMPT_TIMEOUT_MS = 120_000;
