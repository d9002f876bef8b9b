import type { Notification } from '@throughline/domain/entities';
import type { RouteParams } from './routes';

type Route = { [Name in keyof RouteParams]: [name: Name, params: RouteParams[Name]] }[keyof RouteParams];
type RecordType = Notification['target_type'];

const ROUTE_BUILDERS: Record<RecordType, (id: string) => Route> = {
  decision: (decisionId) => ['DecisionDetail', { decisionId }],
  initiative: (initiativeId) => ['InitiativeDetail', { initiativeId }],
  task: (taskId) => ['TaskDetail', { taskId }],
  issue: (issueId) => ['IssueDetail', { issueId }],
  post: (postId) => ['PostDetail', { postId }],
};

/** Returns the name and parameters of a record's detail screen. */
export function getRecordRoute(recordType: RecordType, id: string): [name: string, params?: object] {
  return ROUTE_BUILDERS[recordType](id);
}
