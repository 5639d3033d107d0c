import { z } from 'zod';

import { PLAN_IDS } from '@/constants/upgrade';

const planIdSchema = z.enum(PLAN_IDS);

export const entitlementsSchema = z.array(planIdSchema);

export type PlanId = z.infer<typeof planIdSchema>;
