import type { CalendarDate } from '@throughline/domain/dates';
import type { Entity, EntityName } from '@throughline/domain/entities';
import { listCascadedDeletions, type Tables } from '../store/tables';

/** A copy-on-write view of the tables. A table or record that is not written keeps its identity. */
export class TableDraft {
  readonly tables: Tables;
  readonly currentDate: CalendarDate;
  private readonly copiedTables = new Set<EntityName>();

  constructor(tables: Tables, currentDate: CalendarDate) {
    this.tables = { ...tables };
    this.currentDate = currentDate;
  }

  setRecord<Name extends EntityName>(entityName: Name, record: Entity<Name>): void {
    this.getWritableTable(entityName)[record.id] = record;
  }

  /** Does nothing where the record is not loaded. */
  updateRecord<Name extends EntityName>(
    entityName: Name,
    id: string,
    getChanges: (record: Entity<Name>) => Partial<Entity<Name>>,
  ): void {
    const record = this.tables[entityName][id];
    if (record) this.setRecord(entityName, { ...record, ...getChanges(record) });
  }

  deleteRecord(entityName: EntityName, id: string): void {
    for (const deletion of listCascadedDeletions((name) => this.tables[name], entityName, [id])) {
      const table = this.getWritableTable(deletion.entityName);
      for (const deletedId of deletion.ids) delete table[deletedId];
    }
  }

  private getWritableTable(entityName: EntityName): Record<string, unknown> {
    if (!this.copiedTables.has(entityName)) {
      this.copiedTables.add(entityName);
      Object.assign(this.tables, { [entityName]: { ...this.tables[entityName] } });
    }
    return this.tables[entityName];
  }
}
