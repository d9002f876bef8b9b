import { DomainError } from '@throughline/domain/errors';
import { flattenChanges } from '@throughline/domain/fieldPaths';
import { difference, Mutex } from 'es-toolkit';
import { ConnectionError, hasErrorCode } from '../api/http';
import { MAX_RETRY_DELAY_MS } from '../config';
import { putCommands, removeCommand } from '../store/queueSlice';
import { StorageError } from '../utils/errorMessages';
import type { Cache } from './Cache';
import type { Command, FailedCommand } from './commands';
import { type CommandInput, createCommand } from './createCommand';
import { describeConflict, describeRefusal } from './messages';
import { deleteStoredCommand, loadCommands, saveCommands } from './queueStorage';
import { sendCommand } from './sendCommand';
import type { SessionContext } from './sessionContext';

const MAX_INTERNAL_ERROR_COUNT = 3;
const INITIAL_RETRY_DELAY_MS = 500;

/** Persists writes and sends them in order, one at a time. */
export class WriteQueue {
  private readonly context: SessionContext;
  private readonly cache: Cache;
  /** Serialises every change to the stored queue. */
  private readonly mutex = new Mutex();
  private nextSequence: number;
  private isSending = false;
  private retryCount = 0;
  private internalErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: SessionContext, cache: Cache) {
    this.context = context;
    this.cache = cache;
    // Keeps new commands after stored ones that could not be read at this start.
    this.nextSequence = context.clock.now().getTime();
  }

  async restoreCommands(): Promise<void> {
    const { commands, corruptCount } = await loadCommands(this.context.storage);
    this.nextSequence = Math.max(this.nextSequence, (commands.at(-1)?.sequence ?? 0) + 1);
    this.context.dispatch(putCommands(commands));
    if (corruptCount > 0)
      this.context.showMessage(
        'Some unsent changes on this device were damaged and could not be read.',
        'error',
      );
  }

  /** The write becomes visible only after it is stored, so a pending write always survives a restart. */
  enqueueCommand(input: CommandInput): Promise<void> {
    return this.runExclusively(async () => {
      await this.storeCommands([createCommand(this.context, input, this.nextSequence++)]);
      void this.sendCommands();
    });
  }

  async retryCommand({
    id,
    kind,
    entityName,
    recordId,
    itemId,
    values,
    attachment,
  }: FailedCommand): Promise<void> {
    await this.enqueueCommand({ kind, entityName, recordId, itemId, values, attachment });
    await this.discardCommand({ id });
  }

  async discardCommand({ id, attachment }: Pick<Command, 'id' | 'attachment'>): Promise<void> {
    const { storage, fileStore, dispatch } = this.context;
    dispatch(removeCommand(id));
    // A confirmed command that stays in storage is harmless: its idempotency key makes the repeat a replay.
    await Promise.allSettled([
      deleteStoredCommand(storage, id).then(() => attachment && fileStore.deleteFile(attachment)),
    ]);
  }

  /** Sends until the queue is empty or a request must be retried. */
  async sendCommands(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let command = this.getNextCommand(); command; command = this.getNextCommand()) {
        await this.processCommand(command);
        this.retryCount = this.internalErrorCount = 0;
      }
    } catch {
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
      if (!this.context.signal.aborted) this.retryTimer = setTimeout(() => void this.sendCommands(), delayMs);
    } finally {
      this.isSending = false;
    }
  }

  /** Resolves when no storage write is running. */
  async closeQueue(): Promise<void> {
    clearTimeout(this.retryTimer);
    await this.mutex.acquire();
    this.mutex.release();
  }

  /** When the device storage is full, the cache gives way to the queue. */
  private async storeCommands(commands: (Command | FailedCommand)[]): Promise<void> {
    const { storage, dispatch } = this.context;
    await saveCommands(storage, commands)
      .catch(() => this.cache.deleteState().then(() => saveCommands(storage, commands)))
      .catch((error: unknown) => {
        throw new StorageError('cannot store the write queue', { cause: error });
      });
    dispatch(putCommands(commands));
  }

  private getNextCommand(): Command | undefined {
    const { session, queue } = this.context.getState();
    return this.context.signal.aborted || !session.account?.member ? undefined : queue.pending[0];
  }

  /** Throws where the command must be sent again. */
  private async processCommand(command: Command): Promise<void> {
    const { context } = this;
    try {
      if (command.memberId !== context.getState().session.account?.member?.id) {
        throw new DomainError('forbidden', `command ${command.id} was queued in another organisation`);
      }
      const { events, conflictingFields, needsRefetch } = await sendCommand(context, command);
      context.receiveEvents(events, command.id);
      this.reportConflict(command, conflictingFields);
      if (needsRefetch) void context.synchronizeState();
      // Until the cache holds the confirmed record, the stored command is what shows it after an offline restart.
      void this.cache.waitUntilSaved().then(() => this.discardCommand(command));
    } catch (error) {
      if (hasErrorCode(error, 'no_membership')) void context.synchronizeState();
      if (
        error instanceof ConnectionError ||
        hasErrorCode(error, 'rate_limited', 'service_unavailable', 'invalid_token', 'no_membership')
      )
        throw error;
      const refusal = error instanceof DomainError ? error : new DomainError('internal_error', String(error));
      if (refusal.code === 'internal_error' && ++this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT)
        throw error;
      await (command.isBackground
        ? this.discardCommand(command)
        : this.runExclusively(() => this.failCommand(command, refusal)));
    }
  }

  private reportConflict(command: Command, conflictingFields: string[]): void {
    const queuedFields = this.context
      .getState()
      .queue.pending.filter(({ recordId }) => recordId === command.recordId)
      .flatMap(({ itemId, values }) =>
        itemId ? [`checklist.${itemId}`] : Object.keys(flattenChanges(values)),
      );
    const lostFields = difference(conflictingFields, queuedFields);
    if (lostFields.length > 0 && !command.isBackground)
      this.context.showMessage(describeConflict(command.title, lostFields), 'info');
  }

  private async failCommand(command: Command, refusal: DomainError): Promise<void> {
    const { getState, showMessage } = this.context;
    const error = refusal.toBody();
    const failedCommands: FailedCommand[] = [{ ...command, error, isDependent: false }];
    for (const queued of getState().queue.pending) {
      if (failedCommands.some(({ id }) => queued.dependsOn.includes(id)))
        failedCommands.push({ ...queued, error, isDependent: true });
    }
    await this.storeCommands(failedCommands);
    showMessage(describeRefusal(command, error, failedCommands.slice(1)), 'error');
    // A refusal usually means that the local data is outdated.
    void this.context.synchronizeState();
  }

  private async runExclusively(run: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      if (this.context.signal.aborted) throw new DomainError('invalid_token', 'the session has ended');
      await run();
    } finally {
      this.mutex.release();
    }
  }
}
