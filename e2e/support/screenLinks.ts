import type { TestServer } from '@throughline/server/test/testServer';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/server/testLogins';

/** Returns a deep link into the sample company for every screen and segment, with a text that shows it has loaded. */
export async function listScreenLinks(server: TestServer) {
  const admin = await server.signIn({ email: TEST_LOGINS.admin, password: TEST_LOGIN_PASSWORD });
  const findId = async (entityName, matchesRecord) =>
    (await admin.listRecords(entityName)).find(matchesRecord).id;
  const initiative = `/initiatives/${await findId('initiative', ({ name }) => name === 'Procurement savings')}`;
  const post = `/posts/${await findId('post', (record) => record.image_path)}`;
  const links = [
    ['Home', '/', 'Contract coverage'],
    ['HomeEditor', '/home-editor', 'Contract coverage'],
    ['WidgetGallery', '/widget-gallery', 'Trend line'],
    ['Search', '/search', 'Search'],
    ['Notifications', '/notifications', 'Load opening balances'],
    ['Portfolio', '/portfolio', 'ERP rollout'],
    ['Portfolio', '/portfolio?segment=decisions', 'One finance platform'],
    ['Portfolio', '/portfolio?segment=units', 'Finance'],
    ['Portfolio', '/portfolio?segment=timeline', 'ERP rollout'],
    [
      'UnitInitiatives',
      `/unit-initiatives?orgUnitId=${await findId('org_unit', ({ name }) => name === 'Operations')}`,
      'Procurement savings',
    ],
    ['Alignment', '/alignment', 'One finance platform'],
    ['AlignmentGap', '/alignment-gap', 'Offer repair as a service'],
    [
      'DecisionDetail',
      `/decisions/${await findId('decision', ({ title }) => title.startsWith('Cut operating'))}`,
      'Approve supplier shortlist',
    ],
    ['DecisionEditor', '/decision-editor', 'Sponsor'],
    ['InitiativeDetail', initiative, 'Savings realised'],
    ['InitiativeDetail', `${initiative}?segment=issues`, 'Legal review'],
    ['InitiativeDetail', `${initiative}?segment=feed`, 'Freight talks'],
    ['InitiativeDetail', `${initiative}?segment=history`, 'Alex Morgan'],
    ['InitiativeEditor', '/initiative-editor', 'Priority'],
    ['StatusUpdateEditor', `${initiative}/status-update-editor`, 'Status update'],
    [
      'IndicatorDetail',
      `/indicators/${await findId('indicator', ({ name }) => name === 'Savings realised')}`,
      'Priya Nair',
    ],
    ['IndicatorEditor', `${initiative}/indicator-editor`, 'Target'],
    ['Board', `${initiative}/board`, 'Prepare the steering update'],
    [
      'TaskDetail',
      `/tasks/${await findId('task', ({ title }) => title === 'Renegotiate freight contracts')}`,
      'second offer is in',
    ],
    ['MyTasks', '/my-tasks', 'Move the remaining payables'],
    ['TaskList', '/task-list?status=blocked', 'Load opening balances'],
    ['Timesheet', '/timesheet', 'Move the remaining payables'],
    ['Issues', '/issues', 'Opening balances'],
    [
      'IssueDetail',
      `/issues/${await findId('issue', ({ severity }) => severity === 'critical')}`,
      'Load opening balances',
    ],
    ['IssueEditor', '/issue-editor', 'Severity'],
    ['Feed', '/feed', 'Freight talks'],
    ['PostDetail', post, 'Comments'],
    ['PhotoViewer', `${post}/photo`, 'Photo'],
    ['PostEditor', '/post-editor', 'Everyone'],
    ['Import', '/import', 'Choose'],
    ['More', '/more', 'Sign out'],
    ['NotSaved', '/not-saved', 'Nothing was refused'],
    ['Profile', '/profile', TEST_LOGINS.admin],
    ['Admin', '/admin', 'Org units'],
    ['Members', '/members', 'Alex Morgan'],
    [
      'MemberDetail',
      `/members/${await findId('member', ({ email }) => email === TEST_LOGINS.leader)}`,
      TEST_LOGINS.leader,
    ],
    ['Invite', '/invite', 'Role'],
    ['OrgUnits', '/org-units', 'Logistics'],
    ['CustomFields', '/custom-fields', 'Cost centre'],
    ['CustomFieldEditor', '/custom-field-editor', 'Label'],
    ['Organisation', '/organisation', 'Time zone'],
  ];
  return {
    tokens: admin.tokens,
    links: links.map(([screenName, path, expectedText]) => ({ screenName, path, expectedText })),
  };
}
