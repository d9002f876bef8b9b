import type { Plan } from '@throughline/domain/entities';
import type { ApiClient } from './ApiClient';

export interface SubscriptionService {
  getPlan(): Promise<Plan>;
}

export function createSubscriptionService(api: ApiClient): SubscriptionService {
  return { getPlan: async () => (await api.fetchAccount()).organisation?.plan ?? 'limited' };
}
