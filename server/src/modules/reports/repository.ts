import type { ChartPoint } from '@throughline/domain/charts';
import {
  type Indicator,
  type Initiative,
  type Issue,
  type Member,
  type Milestone,
  OPEN_ISSUE_STATUSES,
  type OrgUnit,
  type Post,
} from '@throughline/domain/entities';
import { type HealthCauses, listHealthCauseIds } from '@throughline/domain/healthReasons';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { findRecords } from '../../resources/repository';
import type { MemberContext } from '../../services';
import { findRecordsById } from '../exports/repository';

/** The overview lists every initiative; only this many also get a page of their own. */
const MAX_DETAILED_INITIATIVE_COUNT = 100;

export interface InitiativeDetails {
  initiative: Initiative;
  decisionTitles: string[];
  statusUpdate: Post | undefined;
  indicators: (Indicator & { points: ChartPoint[] })[];
  milestones: Milestone[];
  openIssues: Issue[];
}

export interface ReportData extends Pick<MemberContext, 'organisation' | 'currentDate'> {
  initiatives: readonly Initiative[];
  details: InitiativeDetails[];
  healthCauses: HealthCauses;
  members: Map<string | null, Member>;
  units: Map<string | null, OrgUnit>;
}

async function loadDetails(
  context: MemberContext,
  initiatives: readonly Initiative[],
): Promise<InitiativeDetails[]> {
  const ids = initiatives.map(({ id }) => id);
  const scope = { initiative_id: ids };
  const decisionIds = uniq(initiatives.flatMap((initiative) => initiative.decision_ids));
  const decisions = await findRecords(context, 'decision', { id: decisionIds });
  const indicators = await findRecords(context, 'indicator', scope);
  const milestones = await findRecords(context, 'milestone', scope);
  const issues = await findRecords(context, 'issue', { ...scope, status: OPEN_ISSUE_STATUSES });
  const isLatestStatusUpdate = sql<boolean>`id = any(array(
    select distinct on (initiative_id) id from posts where kind = 'status_update' and initiative_id = any(${ids})
    order by initiative_id, created_at desc, id desc))`;
  const statusUpdates = await findRecords(context, 'post', isLatestStatusUpdate);
  const points = await context.db
    .selectFrom('measurements')
    .select(['indicator_id', 'measured_on as date', 'value'])
    .where(sql<boolean>`initiative_id = any(${ids})`)
    .orderBy('sequence_number')
    .execute();
  const pointsByIndicatorId = groupBy(points, (point) => point.indicator_id);

  return initiatives.map((initiative) => {
    const isOwnRecord = (record: Pick<Post, 'initiative_id'>): boolean =>
      record.initiative_id === initiative.id;
    return {
      initiative,
      decisionTitles: decisions
        .filter(({ id }) => initiative.decision_ids.includes(id))
        .map(({ title }) => title),
      statusUpdate: statusUpdates.find(isOwnRecord),
      indicators: indicators
        .filter(isOwnRecord)
        .map((indicator) => ({ ...indicator, points: pointsByIndicatorId[indicator.id] ?? [] })),
      milestones: milestones.filter(isOwnRecord),
      openIssues: issues.filter(isOwnRecord),
    };
  });
}

/** `initiatives` are in report order. */
export async function loadReportData(
  context: MemberContext,
  initiatives: readonly Initiative[],
): Promise<ReportData> {
  const issues = await findRecords(context, 'issue', {
    id: listHealthCauseIds(initiatives, 'critical_issue'),
  });
  const indicators = await findRecords(context, 'indicator', {
    id: listHealthCauseIds(initiatives, 'kpi_missed'),
  });
  return {
    organisation: context.organisation,
    currentDate: context.currentDate,
    initiatives,
    details: await loadDetails(context, initiatives.slice(0, MAX_DETAILED_INITIATIVE_COUNT)),
    healthCauses: { issues: keyBy(issues, ({ id }) => id), indicators: keyBy(indicators, ({ id }) => id) },
    members: await findRecordsById(context, 'member'),
    units: await findRecordsById(context, 'org_unit'),
  };
}
