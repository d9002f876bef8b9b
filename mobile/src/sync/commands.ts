import { ENTITY_NAMES, getEntityDefinition } from '@throughline/domain/entities';
import type { ErrorBody } from '@throughline/domain/errors';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

const localFileSchema = z.object({ uri: z.string(), name: z.string(), type: z.string() });
export type LocalFile = z.infer<typeof localFileSchema>;

/** The stored form of a queued write. Changing it requires a new QUEUE_FORMAT_VERSION and a migration. */
export const commandSchema = z.object({
  /** Also the idempotency key. */
  id: z.string(),
  sequence: z.int(),
  kind: z.enum([
    'create',
    'update',
    'delete',
    'add_checklist_item',
    'update_checklist_item',
    'remove_checklist_item',
    'like',
    'unlike',
    'mark_all_read',
  ]),
  entityName: z.enum(ENTITY_NAMES),
  recordId: z.string(),
  /** The checklist item of a checklist command. */
  itemId: z.string().optional(),
  values: z.record(z.string(), z.unknown()),
  /** An image that is uploaded first and sent as `image_path`. */
  attachment: localFileSchema.optional(),
  orgId: z.string(),
  memberId: z.string(),
  /** When the user made the write, in server time. */
  updatedAt: z.string(),
  baseVersion: z.int().optional(),
  /** Ids of earlier commands. A refusal of one of them also refuses this command. */
  dependsOn: z.array(z.string()),
  /** Names the record under "Not saved". */
  title: z.string(),
  /** A write that the user did not ask for. Its refusal is silent. */
  isBackground: z.boolean().optional(),
});

export type Command = z.infer<typeof commandSchema>;

export interface FailedCommand extends Command {
  error: ErrorBody;
  /** `error` is the refusal of a command that this one depends on. */
  isDependent: boolean;
}

export function buildCommandRequest(command: Command): AxiosRequestConfig {
  const { recordId, itemId, values, updatedAt, baseVersion } = command;
  const { path } = getEntityDefinition(command.entityName);
  const recordUrl = `${path}/${recordId}`;
  const data = { ...values, updated_at: updatedAt, base_version: baseVersion };
  const requests: Record<Command['kind'], AxiosRequestConfig> = {
    create: { method: 'POST', url: path, data: { ...data, id: recordId } },
    update: { method: 'PATCH', url: recordUrl, data },
    delete: { method: 'DELETE', url: recordUrl },
    add_checklist_item: { method: 'POST', url: `${recordUrl}/checklist`, data: { ...data, id: itemId } },
    update_checklist_item: { method: 'PATCH', url: `${recordUrl}/checklist/${itemId}`, data },
    remove_checklist_item: { method: 'DELETE', url: `${recordUrl}/checklist/${itemId}` },
    like: { method: 'PUT', url: `${recordUrl}/like`, data: {} },
    unlike: { method: 'DELETE', url: `${recordUrl}/like` },
    mark_all_read: { method: 'POST', url: `${path}/mark-all-read`, data: { updated_at: updatedAt } },
  };
  return requests[command.kind];
}
