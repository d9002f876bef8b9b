import type { CalendarDate, Clock } from '@throughline/domain/dates';
import type { Member, Organisation } from '@throughline/domain/entities';
import type { FastifyBaseLogger } from 'fastify';
import type { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/pushSender';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { EventBuffer } from './realtime/EventBuffer';
import type { ResourceRegistry } from './resources/resource';

/** The dependencies of one server process. */
export interface Services {
  config: Config;
  clock: Clock;
  log: FastifyBaseLogger;
  pool: Pool;
  /** Bypasses row-level security. Only for accounts, and for jobs that span organisations. */
  ownerDb: Database;
  mailer: Mailer;
  pushSender: PushSender;
  resources: ResourceRegistry;
  publishEvents(events: EventBuffer): void;
  signAccessToken(claims: { sub: string; sid: string }): string;
}

/** An open transaction that row-level security restricts to one organisation. */
export interface TenantContext {
  services: Services;
  db: Database;
  /** Sends a statement whose result is not needed, without waiting. Later statements run after it; its failure fails the transaction. */
  sendStatement(statement: CompiledQuery): void;
  organisation: Pick<Organisation, 'id' | 'name' | 'plan' | 'time_zone' | 'currency'>;
  /** Null in a job. */
  actor: Pick<Member, 'id' | 'role' | 'display_name'> | null;
  /** The date in the organisation's time zone. */
  currentDate: CalendarDate;
  /** Published after commit. */
  events: EventBuffer;
}

export interface MemberContext extends TenantContext {
  actor: NonNullable<TenantContext['actor']>;
}
