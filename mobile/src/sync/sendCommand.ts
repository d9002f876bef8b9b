import type { AnyEntity } from '@throughline/domain/entities';
import { ERROR_STATUS_CODES } from '@throughline/domain/errors';
import { RETURN_EVENTS_PREFERENCE, type ServerEvent, type WriteEnvelope } from '@throughline/domain/events';
import { hasErrorCode } from '../api/http';
import { TRANSFER_TIMEOUT_MS } from '../config';
import { buildCommandRequest, type Command, type LocalFile } from './commands';
import type { SessionContext } from './sessionContext';

interface CommandResult {
  events: ServerEvent[];
  conflictingFields: string[];
  /** The events do not describe every effect of the write, so the open queries must be refetched. */
  needsRefetch: boolean;
}

type ResponseBody = (AnyEntity & { current_entity?: AnyEntity; conflicting_fields?: string[] }) | null;

async function uploadImage(
  { api, fileStore }: SessionContext,
  commandId: string,
  file: LocalFile,
): Promise<{ image_path: string }> {
  const data = new FormData();
  data.append('file', await fileStore.createUploadPart(file));
  const headers = { 'Idempotency-Key': `${commandId}:image` };
  const response = await api.sendRequest<{ image_path: string }>({
    method: 'POST',
    url: '/images',
    data,
    headers,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return { image_path: response.data.image_path };
}

export async function sendCommand(context: SessionContext, command: Command): Promise<CommandResult> {
  const { id, kind, entityName, recordId, attachment } = command;
  const values = { ...command.values, ...(attachment && (await uploadImage(context, id, attachment))) };
  const deletionEvents: ServerEvent[] =
    kind === 'delete' ? [{ name: `${entityName}.deleted`, payload: { id: recordId } }] : [];
  try {
    const { data, headers } = await context.api.sendRequest<WriteEnvelope<ResponseBody>>({
      ...buildCommandRequest({ ...command, values }),
      headers: { 'Idempotency-Key': id, Prefer: RETURN_EVENTS_PREFERENCE },
      validateStatus: (status) =>
        (status >= 200 && status < 300) || status === ERROR_STATUS_CODES.write_conflict,
    });
    const entity = data.result?.current_entity ?? data.result;
    const entityEvents: ServerEvent[] =
      entity?.id === recordId ? [{ name: `${entityName}.changed`, payload: entity }] : [];
    return {
      events: [...data.events, ...entityEvents, ...deletionEvents],
      conflictingFields: data.result?.conflicting_fields ?? [],
      needsRefetch: headers['idempotent-replayed'] === 'true',
    };
  } catch (error) {
    const isAlreadyDeleted =
      (kind === 'delete' || kind === 'remove_checklist_item') && hasErrorCode(error, 'not_found');
    if (!isAlreadyDeleted) throw error;
    return { events: deletionEvents, conflictingFields: [], needsRefetch: true };
  }
}
