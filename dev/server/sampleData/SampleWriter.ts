import { addDays, type CalendarDate, MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import type { Member } from '@throughline/domain/entities';
import type { MemberContext, TenantContext } from '@throughline/server/services';

const SECONDS_BEFORE_NOW = 2 * 60 * 60;

/** Provides contexts for writing through the server's own rules as a sample member on a past day. */
export class SampleWriter {
  private writeCount = 0;

  constructor(
    private readonly context: TenantContext,
    readonly members: readonly Member[],
  ) {}

  getMember(firstName: string): Member {
    const member = this.members.find(({ display_name: displayName }) =>
      displayName.startsWith(`${firstName} `),
    );
    if (!member) throw new Error(`no sample member has the first name ${firstName}`);
    return member;
  }

  getDate(dayOffset: number): CalendarDate {
    return addDays(this.context.currentDate, dayOffset);
  }

  /** Successive calls for one day are a second apart, which keeps their records in order. */
  createContext(firstName: string, dayOffset: number): MemberContext {
    const { services } = this.context;
    const offsetMs = dayOffset * MILLISECONDS_PER_DAY + (this.writeCount++ - SECONDS_BEFORE_NOW) * 1000;
    const clock = { now: () => new Date(services.clock.now().getTime() + offsetMs) };
    return {
      ...this.context,
      actor: this.getMember(firstName),
      currentDate: this.getDate(dayOffset),
      services: { ...services, clock },
    };
  }
}
