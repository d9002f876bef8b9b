import type { Plan } from '@throughline/domain/entities';
import type { SubscriptionService } from '@throughline/mobile/src/api/subscriptionService';

export function createFakeSubscriptionService(plan: Plan): SubscriptionService {
  return { getPlan: async () => plan };
}
