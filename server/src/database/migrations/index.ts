import type { Migration } from 'kysely';
import * as accounts from './001_accounts';
import * as strategy from './002_strategy';
import * as work from './003_work';
import * as collaboration from './004_collaboration';
import * as personal from './005_personal';
import * as infrastructure from './006_infrastructure';

/** Applied in key order. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_strategy': strategy,
  '003_work': work,
  '004_collaboration': collaboration,
  '005_personal': personal,
  '006_infrastructure': infrastructure,
};
