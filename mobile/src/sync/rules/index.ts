import type { AnyEntity, EntityName } from '@throughline/domain/entities';
import { decisionRules } from './decisions';
import { feedRules } from './feed';
import { indicatorRules } from './indicators';
import { initiativeRules } from './initiatives';
import { issueRules } from './issues';
import { taskRules } from './tasks';
import { timeRules } from './time';
import { widgetRules } from './widgets';
import type { RecordRules, WriteRules } from './writeRules';

const writeRules: WriteRules = {
  ...decisionRules,
  ...feedRules,
  ...indicatorRules,
  ...initiativeRules,
  ...issueRules,
  ...taskRules,
  ...timeRules,
  ...widgetRules,
};

export function getWriteRules(entityName: EntityName): RecordRules<AnyEntity> {
  return (writeRules[entityName] ?? {}) as never;
}
