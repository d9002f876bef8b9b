export interface SamplePost {
  day: number;
  author: string;
  initiative?: string;
  body: string;
  likeCount: number;
  /** `[author, body]` */
  comments: [string, string][];
}

export const POSTS: SamplePost[] = [
  {
    day: -12,
    author: 'Hannah',
    body: 'Please submit your timesheet by Friday noon. Finance uses the hours for the quarterly forecast.',
    likeCount: 3,
    comments: [],
  },
  {
    day: -7,
    author: 'Omar',
    initiative: 'Energy efficiency',
    body: 'The night shift found and fixed 43 compressed air leaks. That alone pays for the new meters.',
    likeCount: 17,
    comments: [
      ['Maria', 'Please pass on my thanks to the shift.'],
      ['Priya', 'Could they walk through the warehouse next?'],
    ],
  },
  {
    day: -3,
    author: 'Maria',
    body: 'The next steering meeting is in two weeks. Please update your indicators the day before.',
    likeCount: 9,
    comments: [['Jonas', 'I will bring a new date for the ERP pilot.']],
  },
  {
    day: -1,
    author: 'Lena',
    initiative: 'Nordic launch',
    body: 'First distributor signed in Oslo. Thank you @Alex Morgan for the interviews.',
    likeCount: 14,
    comments: [
      ['Ingrid', 'Excellent news. When do they place a first order?'],
      ['Søren', 'Next month, after the product training.'],
      ['Alex', 'Two more interviews to go this week.'],
    ],
  },
];

/** Keyed by task title. */
export const TASK_DETAILS: Record<
  string,
  { description: string; checklist: string[]; comments: [string, string][] }
> = {
  'Renegotiate freight contracts': {
    description: 'Cover all outbound lanes from both plants. Aim for two years with a capped fuel surcharge.',
    checklist: ['Collect lane volumes', 'Shortlist three carriers', 'Agree the fuel surcharge'],
    comments: [['Alex', '@Priya Nair second offer is in, 6% lower.']],
  },
  'Set up the spend dashboard': {
    description: 'Monthly spend by category and unit, with the share that is on contract.',
    checklist: ['Agree the categories', 'Connect the invoice feed'],
    comments: [
      ['Priya', 'Can we split it by plant as well?'],
      ['Nadia', 'Yes, from next month.'],
      ['Tomás', 'I have sent the category list.'],
    ],
  },
  'Load opening balances': {
    description: 'Load the balances of the pilot unit and reconcile them with the old ledger.',
    checklist: ['Export the trial balance', 'Run the trial load', 'Reconcile every account'],
    comments: [['Katrin', '@Hannah Lind I need the old currency tables to explain the rest.']],
  },
};
