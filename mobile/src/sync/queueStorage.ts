import type { ErrorBody } from '@throughline/domain/errors';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { type Command, commandSchema, type FailedCommand } from './commands';
import { type KeyValueStorage, QUEUE_PREFIX, readEntries } from './storage';

const QUEUE_FORMAT_VERSION = 1;

const failedCommandSchema = commandSchema.extend({
  error: z.custom<ErrorBody>(Boolean),
  isDependent: z.boolean(),
});
const entrySchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  command: z.union([failedCommandSchema, commandSchema]),
});

/** Each command has its own key, so a corrupt value costs one command. */
export function saveCommands(
  storage: KeyValueStorage,
  commands: readonly (Command | FailedCommand)[],
): Promise<void> {
  return storage.multiSet(
    commands.map((command) => [
      QUEUE_PREFIX + command.id,
      JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, command }),
    ]),
  );
}

export function deleteStoredCommand(storage: KeyValueStorage, commandId: string): Promise<void> {
  return storage.multiRemove([QUEUE_PREFIX + commandId]);
}

/** Deletes and counts the entries that are not JSON. An entry in another format stays for the release that wrote it. */
export async function loadCommands(
  storage: KeyValueStorage,
): Promise<{ commands: (Command | FailedCommand)[]; corruptCount: number }> {
  const entries = await readEntries(storage, QUEUE_PREFIX);
  const corruptIds = entries.filter(([, value]) => value === null).map(([commandId]) => commandId);
  await Promise.allSettled(corruptIds.map((commandId) => deleteStoredCommand(storage, commandId)));
  const commands = entries.flatMap(([, value]) => entrySchema.safeParse(value).data?.command ?? []);
  return { commands: sortBy(commands, ['sequence']), corruptCount: corruptIds.length };
}
