import { chunk, zip } from 'es-toolkit';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { runJobTransaction } from '../../database/transaction';
import { enqueueJob, enqueueJobs, type Job } from '../../jobs/job';
import type { Services, TenantContext } from '../../services';
import { buildPushMessages, type PushMessage } from './messages';
import { clearPushTokens } from './repository';

/** The delay that Expo recommends between sending a message and fetching its receipt. */
const RECEIPT_DELAY_SECONDS = 15 * 60;

type DeliveryResult = [token: string, result: ExpoPushTicket | ExpoPushReceipt | undefined];

/** Drops the tokens of unregistered devices, and logs the other errors without their tokens. */
async function handleDeliveryErrors(services: Services, results: DeliveryResult[]): Promise<void> {
  const unregisteredTokens: string[] = [];
  for (const [token, result] of results) {
    if (result?.status !== 'error') continue;
    if (result.details?.error === 'DeviceNotRegistered') unregisteredTokens.push(token);
    else services.log.warn({ code: result.details?.error }, 'the push service rejected a message');
  }
  await clearPushTokens(services, unregisteredTokens);
}

export const checkPushReceiptsJob: Job<{ tokensByTicketId: Record<string, string> }> = {
  name: 'check_push_receipts',
  async run(services, { tokensByTicketId }) {
    const receipts = await services.pushSender.fetchReceipts(Object.keys(tokensByTicketId));
    await handleDeliveryErrors(
      services,
      Object.entries(tokensByTicketId).map(([ticketId, token]) => [token, receipts[ticketId]]),
    );
  },
};

async function handleTickets(
  services: Services,
  messages: PushMessage[],
  tickets: ExpoPushTicket[],
): Promise<void> {
  const results = zip(
    messages.map(({ to }) => to),
    tickets,
  );
  await handleDeliveryErrors(services, results);
  const acceptedEntries = results.flatMap(([token, ticket]) =>
    ticket.status === 'ok' ? [[ticket.id, token]] : [],
  );
  if (acceptedEntries.length === 0) return;
  const payload = { tokensByTicketId: Object.fromEntries(acceptedEntries) };
  await enqueueJob(services.ownerDb, checkPushReceiptsJob, payload, RECEIPT_DELAY_SECONDS);
}

/** Expo refuses a whole request that mixes the tokens of several app builds. `details` lists the tokens by project. */
function isMixedProjectsError(error: unknown): error is { details: Record<string, string[]> } {
  return error instanceof Error && 'code' in error && error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS';
}

/** Sends one request, so that a retry repeats no chunk that was delivered. */
export const sendPushJob: Job<{ orgId: string; notificationIds: string[] }> = {
  name: 'send_push',
  async run(services, { orgId, notificationIds }) {
    const messages = await runJobTransaction(services, orgId, (context) =>
      buildPushMessages(context, notificationIds),
    );
    if (messages.length === 0) return;
    try {
      const tickets = await services.pushSender.sendMessages(messages);
      // The messages are delivered, so a failure from here on must not retry the job.
      await handleTickets(services, messages, tickets).catch((error: unknown) =>
        services.log.warn({ err: error }, 'cannot process push tickets'),
      );
    } catch (error) {
      if (!isMixedProjectsError(error)) throw error;
      await runJobTransaction(services, orgId, async (context) => {
        for (const tokens of Object.values(error.details)) {
          const ids = messages.filter(({ to }) => tokens.includes(to)).map(({ data }) => data.id);
          await enqueuePushJobs(context, ids);
        }
      });
    }
  },
};

export async function enqueuePushJobs(context: TenantContext, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const payloads = chunk(ids, Expo.pushNotificationChunkSizeLimit).map((notificationIds) => ({
    orgId: context.organisation.id,
    notificationIds,
  }));
  await enqueueJobs(context.db, sendPushJob, payloads);
}
