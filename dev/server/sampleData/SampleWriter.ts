import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate } from '@throughline/domain/dates';
import type { Changes, CreateInput, EntityName, FieldValues, Member } from '@throughline/domain/entities';
import { createRecord, updateRecord } from '@throughline/server/resources/service';
import type { MemberContext, TenantContext } from '@throughline/server/services';
import { sortBy } from 'es-toolkit';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** Who writes, and on which day as an offset from the current date. */
export type Authorship = [firstName: string, day: number];

interface QueuedWrite {
  actor: Member;
  run(context: MemberContext): Promise<unknown>;
}

/** Queues backdated writes in any order, then runs them by date through the server's own rules. */
export class SampleWriter {
  private readonly writesByDay = new Map<number, QueuedWrite[]>();
  private readonly idsByName = new Map<string, string>();

  constructor(
    private readonly context: TenantContext,
    readonly members: readonly Member[],
  ) {}

  getMember(firstName: string): Member {
    const member = this.members.find((candidate) => candidate.display_name.startsWith(`${firstName} `));
    if (!member) throw new Error(`no sample member has the first name ${firstName}`);
    return member;
  }

  getDate(day: number): CalendarDate {
    return addDays(this.context.currentDate, day);
  }

  /** Returns the id of the queued record whose name, title or label is `name`. */
  getId(entityName: EntityName, name: string): string {
    const id = this.idsByName.get(`${entityName}/${name}`);
    if (!id) throw new Error(`no sample ${entityName} has the name ${name}`);
    return id;
  }

  enqueueWrite([firstName, day]: Authorship, run: QueuedWrite['run']): void {
    this.writesByDay.set(day, [
      ...(this.writesByDay.get(day) ?? []),
      { actor: this.getMember(firstName), run },
    ]);
  }

  /** Returns the id of the new record. */
  enqueueCreate<Name extends EntityName>(
    authorship: Authorship,
    entityName: Name,
    values: CreateInput<Name>,
  ): string {
    const id = randomUUID();
    const { name, title, label } = values as FieldValues;
    this.idsByName.set(`${entityName}/${name ?? title ?? label}`, id);
    this.enqueueWrite(authorship, (context) => createRecord(context, entityName, { ...values, id }));
    return id;
  }

  enqueueUpdate<Name extends EntityName>(
    authorship: Authorship,
    entityName: Name,
    id: string,
    changes: Changes<Name>,
  ): void {
    this.enqueueWrite(authorship, (context) => updateRecord(context, entityName, id, changes));
  }

  /** Spreads the writes of a past day from 09:00 to 17:00, and those of the current day over the last three hours. */
  async flushWrites(): Promise<void> {
    const { services } = this.context;
    for (const [day, writes] of sortBy([...this.writesByDay], [([day]) => day])) {
      const currentDate = this.getDate(day);
      const durationMs = (day === 0 ? 3 : 8) * MILLISECONDS_PER_HOUR;
      const startTime =
        day === 0 ? services.clock.now().getTime() - durationMs : Date.parse(`${currentDate}T09:00`);
      for (const [index, { actor, run }] of writes.entries()) {
        const clock = { now: () => new Date(startTime + (durationMs * index) / writes.length) };
        await run({ ...this.context, actor, currentDate, services: { ...services, clock } });
      }
    }
  }
}
