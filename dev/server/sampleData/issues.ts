import { ISSUE_STATUSES, type IssueSeverity, type IssueStatus } from '@throughline/domain/entities';
import { type SampleComment, seedComments } from './comments';
import type { SampleWriter } from './SampleWriter';

interface SampleIssue {
  title: string;
  description: string;
  initiative: string;
  task?: string;
  severity: IssueSeverity;
  /** The owner makes one transition a day, from the day after `day`. */
  status: IssueStatus;
  resolution?: string;
  day: number;
  creator: string;
  owner: string;
  comments?: SampleComment[];
}

const ISSUES: SampleIssue[] = [
  {
    title: 'Legal review of the shortlist is stalled',
    description: 'Two suppliers have not returned the compliance questionnaire.',
    initiative: 'Procurement savings',
    task: 'Approve supplier shortlist',
    severity: 'high',
    status: 'in_progress',
    day: -4,
    creator: 'Alex',
    owner: 'Priya',
    comments: [
      ['Priya', -3, 'I have given both until Friday. After that we go ahead without them.'],
      ['Tomás', -1, 'One of the two answered this morning.'],
    ],
  },
  {
    title: 'Freight volumes differ between plants',
    description: 'The two plants count pallets differently.',
    initiative: 'Procurement savings',
    severity: 'medium',
    status: 'open',
    day: -3,
    creator: 'Tomás',
    owner: 'Alex',
  },
  {
    title: 'Steel savings were counted twice',
    description: 'Both plants reported the full value of the new framework.',
    initiative: 'Procurement savings',
    severity: 'medium',
    status: 'resolved',
    resolution: 'Finance now books each saving once, against its contract.',
    day: -9,
    creator: 'Nadia',
    owner: 'Priya',
  },
  {
    title: 'Opening balances do not reconcile',
    description: 'The trial load differs from the old ledger on 214 accounts.',
    initiative: 'ERP rollout',
    task: 'Load opening balances',
    severity: 'critical',
    status: 'in_progress',
    day: -4,
    creator: 'Felix',
    owner: 'Jonas',
    comments: [
      ['Victor', -3, 'Does this move the pilot date?'],
      ['Jonas', -3, 'Not if we clear it within two weeks. @Hannah Lind can Finance lend us two people?'],
      ['Hannah', -3, 'Katrin and Nadia can start tomorrow.'],
      ['Katrin', -1, 'Down to 38 accounts. Nearly all of them are in foreign currency.'],
    ],
  },
  {
    title: 'Test system is slow in the afternoon',
    description: 'Reports take minutes while the trial load runs.',
    initiative: 'ERP rollout',
    severity: 'low',
    status: 'open',
    day: -2,
    creator: 'Grace',
    owner: 'Felix',
  },
  {
    title: 'Scanner misreads credit notes',
    description: 'About one credit note in ten is booked as an invoice.',
    initiative: 'Shared services',
    severity: 'medium',
    status: 'open',
    day: -2,
    creator: 'Nadia',
    owner: 'Hannah',
  },
  {
    title: 'Heat exchanger costs more than quoted',
    description: 'The supplier has passed on a higher steel price.',
    initiative: 'Energy efficiency',
    severity: 'medium',
    status: 'open',
    day: -6,
    creator: 'Daniel',
    owner: 'Omar',
  },
  {
    title: 'Floor is not level enough for the shuttles',
    description: 'Bay 3 is 9 mm out of tolerance.',
    initiative: 'Warehouse automation',
    task: 'Install the racking',
    severity: 'high',
    status: 'open',
    day: -4,
    creator: 'Ravi',
    owner: 'Priya',
    comments: [['Yusuf', -2, 'Grinding takes four days. I have asked for two quotes.']],
  },
  {
    title: 'Pilot customers see list prices',
    description: 'Contract prices are missing for accounts with several delivery addresses.',
    initiative: 'Customer portal',
    severity: 'high',
    status: 'closed',
    resolution: 'Prices now follow the paying account.',
    day: -24,
    creator: 'Zoë',
    owner: 'Mei',
  },
];

export function seedIssues(writer: SampleWriter): void {
  for (const { initiative, task, status, resolution, day, creator, owner, comments, ...values } of ISSUES) {
    const id = writer.enqueueCreate([creator, day], 'issue', {
      ...values,
      initiative_id: writer.getId('initiative', initiative),
      task_id: task && writer.getId('task', task),
      owner_id: writer.getMember(owner).id,
    });
    for (const [index, nextStatus] of ISSUE_STATUSES.slice(1, ISSUE_STATUSES.indexOf(status) + 1).entries()) {
      writer.enqueueUpdate([owner, day + index + 1], 'issue', id, {
        status: nextStatus,
        ...(nextStatus === 'resolved' && { resolution }),
      });
    }
    seedComments(writer, 'issue', id, comments);
  }
}
