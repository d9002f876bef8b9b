import type { AnyEntity, Entity, EntityName } from '@throughline/domain/entities';
import type { Command } from '../commands';
import type { TableDraft } from '../TableDraft';

export interface LocalWrite<Record> {
  command: Command;
  /** Null for a create. */
  previous: Record | null;
  /** Null for a delete. */
  current: Record | null;
  /** `current`, or `previous` for a delete. */
  record: Record;
}

/** What an entity adds to the generic handling of a queued write. Each rule calls the function in domain/ that the server calls. */
export interface RecordRules<Record> {
  /** Throws a DomainError for a write that the server would refuse. `draft` holds the tables before the write. */
  validateWrite?(draft: TableDraft, write: LocalWrite<Record>): void;
  /**
   * Whether a refusal of the earlier `queuedCommand` also refuses this write. Creates of referenced records always do.
   * `confirmedRecord` is the record of `queuedCommand` without any queued write.
   */
  dependsOnCommand?(
    draft: TableDraft,
    write: LocalWrite<Record>,
    queuedCommand: Command,
    confirmedRecord: AnyEntity | undefined,
  ): boolean;
  /** Returns the values that the server is expected to set. */
  deriveFields?(draft: TableDraft, write: Omit<LocalWrite<Record>, 'current'>): Partial<Record>;
  /** Applies the expected changes to other records. Counters are generic. */
  applyEffects?(draft: TableDraft, write: LocalWrite<Record>): void;
}

export type WriteRules = { [Name in EntityName]?: RecordRules<Entity<Name>> };
