import { PLANS } from '@throughline/domain/entities';
import type { AppAdapters } from '@throughline/mobile/src/adapters';
import { createSubscriptionService } from '@throughline/mobile/src/api/subscriptionService';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createFakeSubscriptionService } from './fakeSubscriptionService';
import { browserFileSharing, browserFileStore } from './files';
import { browserPushService } from './pushService';

/** A touch browser cancels a drag as soon as it scrolls, unless a non-passive listener prevents that. */
function createScrollBlocker(): (isActive: boolean) => void {
  let isDragActive = false;
  document.addEventListener(
    'touchmove',
    (event) => isDragActive && event.cancelable && event.preventDefault(),
    { passive: false },
  );
  return (isActive) => {
    isDragActive = isActive;
  };
}

/** Browser tests set `dev/apiUrl`, `dev/tokens` and `dev/plan` in localStorage. */
export function createBrowserAdapters(apiPort: string): AppAdapters {
  const fakePlan = PLANS.find((plan) => plan === localStorage.getItem('dev/plan'));
  return {
    apiUrl: localStorage.getItem('dev/apiUrl') ?? `http://${location.hostname}:${apiPort}`,
    tokenStorage: {
      loadTokens: async () => JSON.parse(localStorage.getItem('dev/tokens') ?? 'null'),
      saveTokens: async (tokens) => localStorage.setItem('dev/tokens', JSON.stringify(tokens)),
      deleteTokens: async () => localStorage.removeItem('dev/tokens'),
    },
    fileStore: browserFileStore,
    fileSharing: browserFileSharing,
    pushService: browserPushService,
    DatePicker: BrowserDatePicker,
    createSubscriptionService: fakePlan
      ? () => createFakeSubscriptionService(fakePlan)
      : createSubscriptionService,
    setDragActive: createScrollBlocker(),
  };
}
