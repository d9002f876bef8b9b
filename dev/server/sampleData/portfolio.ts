import type { DecisionStatus, InitiativeStatus, IssueSeverity } from '@throughline/domain/entities';

// Days are offsets from the day of seeding.

export interface SampleDecision {
  title: string;
  status: DecisionStatus;
  committee: string;
  sponsor: string;
  decidedDay: number | null;
  reviewDay: number | null;
  rationale: string;
  outcome: string;
}

export const DECISIONS: SampleDecision[] = [
  {
    title: 'Cut operating cost by 12%',
    status: 'approved',
    committee: 'Executive board',
    sponsor: 'Maria',
    decidedDay: -209,
    reviewDay: 83,
    rationale: 'Margins fell three years running while purchasing stayed split across five units.',
    outcome: 'Operating cost 12% below the last full year, with no loss of delivery reliability.',
  },
  {
    title: 'One finance platform',
    status: 'approved',
    committee: 'Executive board',
    sponsor: 'Victor',
    decidedDay: -310,
    reviewDay: -6,
    rationale:
      'Four ledgers make the monthly close take eleven days, and support for two of them ends next year.',
    outcome: 'Every unit closes its books in five days on one system.',
  },
  {
    title: 'Enter the Nordic market',
    status: 'approved',
    committee: 'Strategy day',
    sponsor: 'Ingrid',
    decidedDay: -91,
    reviewDay: 150,
    rationale: 'Three of our ten largest customers are building plants in Norway and Sweden.',
    outcome: 'Six distributors signed and 4 million in orders within the first year.',
  },
  {
    title: 'Serve customers online first',
    status: 'approved',
    committee: 'Executive board',
    sponsor: 'Ingrid',
    decidedDay: -260,
    reviewDay: 45,
    rationale: 'Two thirds of service calls ask for an order status or a copy of an invoice.',
    outcome: 'Half of all repeat orders arrive through the portal.',
  },
  {
    title: 'Offer repair as a service',
    status: 'approved',
    committee: 'Strategy day',
    sponsor: 'Maria',
    decidedDay: -20,
    reviewDay: 120,
    rationale: 'Customers increasingly score tenders on product lifetime.',
    outcome: 'A repair offer for the two largest product lines.',
  },
  {
    title: 'Add a second source for castings',
    status: 'proposed',
    committee: 'Operations council',
    sponsor: 'Omar',
    decidedDay: null,
    reviewDay: null,
    rationale: 'One foundry supplies 90% of our castings.',
    outcome: 'No supplier above 60% of casting volume.',
  },
];

export interface SampleInitiative {
  name: string;
  description: string;
  owner: string;
  unit: string;
  status: InitiativeStatus;
  days: [number, number];
  budget: number;
  spend?: number;
  /** An index into DECISIONS. */
  decision?: number;
  team: string[];
  milestones: string[];
  /** `[name, kind, unit, target, higher is better, monthly values]` */
  indicators?: [string, 'KPI' | 'KFI', string, number, boolean, number[]][];
  /** `[title, severity, description]`. The first is linked to the first blocked task. */
  issues?: [string, IssueSeverity, string][];
  update?: [number, string];
  /** Semicolon-separated `title`, or `title|assignee|due day`. */
  tasks: { done?: string; in_progress?: string; blocked?: string; todo?: string };
}

export const INITIATIVES: SampleInitiative[] = [
  {
    name: 'Procurement savings',
    description: 'Pool the purchasing of all five units and renegotiate the forty largest contracts.',
    owner: 'Priya',
    unit: 'Procurement',
    status: 'active',
    days: [-192, 174],
    budget: 480_000,
    spend: 265_000,
    decision: 0,
    team: ['Tomás', 'Alex', 'Nadia', 'Priya'],
    milestones: ['Spend baseline agreed', 'Contracts signed', 'Savings audited'],
    indicators: [
      [
        'Savings realised',
        'KFI',
        'EUR',
        2_400_000,
        true,
        [150_000, 380_000, 700_000, 910_000, 1_290_000, 1_500_000, 1_800_000],
      ],
      ['Contract coverage', 'KPI', '%', 80, true, [41, 46, 52, 55, 61, 64]],
    ],
    issues: [
      [
        'Legal review of the shortlist is stalled',
        'high',
        'Two suppliers have not returned the compliance questionnaire.',
      ],
      ['Freight volumes differ between plants', 'medium', 'The two plants count pallets differently.'],
    ],
    update: [
      0,
      'Freight talks close this week. Coverage lags because two units still buy off contract. @Maria Costa we need a ruling by Friday.',
    ],
    tasks: {
      done: 'Extract two years of invoices;Classify spend by category;Agree the savings method with Finance;Rank suppliers by volume;Interview the unit buyers;Define category teams;Tender office supplies;Tender temporary labour;Renegotiate the steel framework;Cancel unused subscriptions;Standardise payment terms;Publish the buying guide;Train requisitioners;Merge duplicate supplier records;Review the fleet leases;Sign the energy contract;Audit the first savings;Report to the board',
      in_progress:
        'Renegotiate freight contracts|Alex|0;Consolidate packaging suppliers|Tomás|-3;Benchmark software licence prices across units|Priya|8;Set up the spend dashboard|Nadia|15',
      blocked: 'Approve supplier shortlist|Alex|-2',
      todo: 'Prepare the steering update|Alex|1;Tender facility services|Priya|0;Close off-contract accounts|Priya|2;Review insurance cover;Plan the supplier day;Hand over to category managers',
    },
  },
  {
    name: 'ERP rollout',
    description: 'Move all four ledgers to one finance system, unit by unit.',
    owner: 'Jonas',
    unit: 'IT',
    status: 'active',
    days: [-280, 240],
    budget: 2_600_000,
    spend: 1_450_000,
    decision: 1,
    team: ['Felix', 'Grace', 'Katrin', 'Jonas'],
    milestones: ['Design signed off', 'Pilot unit live', 'All units live'],
    indicators: [['Days to close the month', 'KPI', 'days', 5, false, [11, 11, 10, 9, 9, 8]]],
    issues: [
      [
        'Opening balances do not reconcile',
        'critical',
        'The trial load differs from the old ledger on 214 accounts.',
      ],
      ['Test system is slow in the afternoon', 'low', 'Reports take minutes while the trial load runs.'],
    ],
    update: [
      -3,
      'The pilot date is at risk until the opening balances reconcile. Finance has lent us two people for the next fortnight.',
    ],
    tasks: {
      done: 'Select the implementation partner;Map the current close;Design the chart of accounts;Define approval limits;Set up the test system;Configure the general ledger;Configure payables;Clean customer master data;Agree the cut-over approach',
      in_progress: 'Configure fixed assets;Build the bank interface;Write acceptance scripts',
      blocked: 'Load opening balances|Katrin|-4',
      todo: 'Review the data migration plan|Alex|0;Train the finance key users|Alex|12;Test intercompany postings;Rehearse the cut-over;Set up user roles;Archive the old ledgers;Run the first parallel close;Plan support after go-live;Migrate the second unit',
    },
  },
  {
    name: 'Customer portal',
    description: 'Let customers reorder, track deliveries and download invoices themselves.',
    owner: 'Lena',
    unit: 'Customer service',
    status: 'active',
    days: [-240, 70],
    budget: 620_000,
    spend: 470_000,
    decision: 3,
    team: ['Mei', 'Zoë', 'Luca'],
    milestones: ['Pilot customers live', 'Ordering released', 'Open to all customers'],
    indicators: [['Active customer accounts', 'KPI', '', 300, true, [20, 65, 140, 210, 290, 340]]],
    update: [
      -5,
      'Ordering is in final testing. Pilot customers already place a third of their orders online.',
    ],
    tasks: {
      done: 'Interview twenty customers;Sketch the main journeys;Choose the platform;Build sign-in;Show order status;Add invoice download;Connect live stock levels;Run a security review;Recruit pilot customers;Write the help pages;Add delivery notifications;Translate into German;Load contract prices;Measure pilot usage',
      in_progress: 'Test repeat ordering;Train the service desk',
      todo: 'Invite all remaining customers;Retire the fax order form',
    },
  },
  {
    name: 'Nordic launch',
    description: 'Build a distributor network in Norway, Sweden and Denmark.',
    owner: 'Lena',
    unit: 'Nordics',
    status: 'active',
    days: [-80, 280],
    budget: 700_000,
    spend: 120_000,
    decision: 2,
    team: ['Søren', 'Elin', 'Lena'],
    milestones: ['Market study complete', 'First three distributors', 'Trade fair launch'],
    indicators: [['Order intake', 'KFI', 'EUR', 4_000_000, true, [0, 90_000, 310_000]]],
    update: [-8, 'The market study is complete and talks with four distributors are under way.'],
    tasks: {
      done: 'Size the three markets;List candidate distributors;Check product approvals;Draft the distributor agreement',
      in_progress: 'Set Nordic list prices;Translate the catalogue',
      todo: 'Interview Oslo distributors|Alex|1;Visit Gothenburg customers;Register for Norwegian VAT;Hire a field engineer;Book the trade fair stand;Train distributor staff;Plan the launch campaign;Agree the returns process;Ship demonstration kits;Review the first quarter',
    },
  },
  {
    name: 'Shared services',
    description: 'Run payables, payroll and travel from one team.',
    owner: 'Hannah',
    unit: 'Finance',
    status: 'active',
    days: [-150, 200],
    budget: 540_000,
    spend: 230_000,
    decision: 0,
    team: ['Nadia', 'Katrin', 'Hannah', 'Aisha'],
    milestones: ['Scope agreed', 'Payables moved', 'Payroll moved'],
    indicators: [['Cost per invoice', 'KPI', 'EUR', 9, false, [14.2, 13.1, 11.4, 9.8, 8.9]]],
    update: [-19, 'Three of five units now send their invoices to the shared team.'],
    tasks: {
      done: 'Count transactions per unit;Choose the location;Consult the works council;Write the service catalogue;Appoint the team lead;Set up invoice scanning;Move the first unit;Document month-end steps;Agree service levels;Open the shared mailbox',
      in_progress: 'Move the remaining payables|Hannah|0;Recruit two payroll specialists|Hannah|-1',
      todo: 'Draft the travel policy|Alex|;Approve the recharge model|Hannah|2;Select an expenses tool;Run payroll in parallel;Survey the units;Publish monthly service figures;Close local bank accounts;Train the deputies;Review staffing',
    },
  },
  {
    name: 'Energy efficiency',
    description: 'Cut the energy used per unit at both plants.',
    owner: 'Omar',
    unit: 'Production',
    status: 'active',
    days: [-170, 130],
    budget: 380_000,
    spend: 402_000,
    decision: 0,
    team: ['Daniel', 'Beatriz', 'Omar'],
    milestones: ['Meters installed', 'Heat recovery running', 'Certification audit'],
    indicators: [['Energy per unit', 'KPI', 'kWh', 40, false, [47, 46, 44, 42, 41, 39]]],
    issues: [
      ['Heat exchanger costs more than quoted', 'medium', 'The supplier has passed on a higher steel price.'],
    ],
    update: [-2, 'We reached the energy target a quarter early. The heat exchanger takes us 6% over budget.'],
    tasks: {
      done: 'Audit both plants;Install sub-meters;Fix compressed air leaks;Replace hall lighting;Insulate the furnaces;Add weekend shutdown lists;Apply for the efficiency grant;Tune the ventilation;Train shift leaders;Order the heat exchanger;Publish weekly consumption',
      in_progress: 'Install heat recovery;Fit variable-speed drives',
      todo: 'Study rooftop solar;Replace the oldest compressor;Write the energy manual;Hold the internal audit;Book the certification audit;Claim the grant;Share results with customers',
    },
  },
  {
    name: 'Group reporting',
    description: 'One set of management figures, refreshed daily.',
    owner: 'Jonas',
    unit: 'Finance',
    status: 'active',
    days: [-100, 220],
    budget: 500_000,
    spend: 140_000,
    decision: 1,
    team: ['Grace', 'Nadia'],
    milestones: ['Definitions agreed', 'Board pack automated', 'Unit dashboards live'],
    update: [-6, 'The board agreed the twenty core figures. The sales feed is next.'],
    tasks: {
      done: 'Collect existing reports;Agree twenty core figures;Choose the reporting tool;Model the ledger data;Load three years of history',
      in_progress: 'Connect the sales feed;Build the board pack',
      todo: 'Define access by unit;Reconcile with statutory accounts;Build plant dashboards;Train the controllers;Add the cash forecast;Retire the spreadsheets;Document the data model',
    },
  },
  {
    name: 'Warehouse automation',
    description: 'Automate small-parts picking at the central warehouse.',
    owner: 'Priya',
    unit: 'Logistics',
    status: 'active',
    days: [-120, 160],
    budget: 900_000,
    spend: 390_000,
    team: ['Ravi', 'Yusuf'],
    milestones: ['Supplier chosen', 'Racking installed', 'Picking live'],
    issues: [['Floor is not level enough for the shuttles', 'high', 'Bay 3 is 9 mm out of tolerance.']],
    tasks: {
      done: 'Analyse order lines;Visit reference sites;Tender the shuttle system;Sign the supplier contract;Plan the temporary layout',
      in_progress: 'Clear bay 3|Ravi|-9;Update the fire concept|Yusuf|-5',
      blocked: 'Install the racking|Ravi|-1',
      todo: 'Order picking stations|Yusuf|-6;Connect the warehouse system;Label the bins;Train the pickers;Run the load test;Move the fast movers',
    },
  },
  {
    name: 'Leadership academy',
    description: 'A twelve-month programme for first-time managers.',
    owner: 'Chloé',
    unit: 'People',
    status: 'active',
    days: [-60, 300],
    budget: 150_000,
    spend: 32_000,
    team: ['Aisha', 'Chloé'],
    milestones: ['Curriculum approved', 'First group starts', 'First group graduates'],
    update: [-11, 'Eighteen people have been nominated for the first group.'],
    tasks: {
      done: 'Survey new managers;Write the curriculum;Select trainers;Collect nominations',
      in_progress: 'Match mentors;Book the venues',
      todo: 'Send joining instructions;Run the first module;Set up peer groups;Collect feedback;Plan the second group',
    },
  },
  {
    name: 'Stockholm service hub',
    description: 'A local stock of spare parts with next-day delivery.',
    owner: 'Lena',
    unit: 'Nordics',
    status: 'draft',
    days: [45, 330],
    budget: 260_000,
    decision: 2,
    team: ['Elin', 'Ravi'],
    milestones: [],
    tasks: {
      todo: 'Compare logistics providers;Choose the spare parts range;Estimate running costs;Draft the service promise;Present the business case',
    },
  },
  {
    name: 'Pricing review',
    description: 'Replace cost-plus prices with prices by customer segment.',
    owner: 'Lena',
    unit: 'Sales',
    status: 'on_hold',
    days: [-130, 150],
    budget: 90_000,
    spend: 28_000,
    team: ['Luca', 'Katrin'],
    milestones: ['Margin analysis', 'New price list'],
    tasks: {
      done: 'Analyse margin by customer;Review discount approvals;Segment the customers',
      todo: 'Test prices in one region;Rewrite the discount rules;Brief the sales team;Publish the price list',
    },
  },
  {
    name: 'Electronic invoicing',
    description: 'Send every invoice in a structured electronic format.',
    owner: 'Hannah',
    unit: 'Finance',
    status: 'closed',
    days: [-250, -30],
    budget: 120_000,
    spend: 111_000,
    decision: 3,
    team: ['Katrin', 'Felix'],
    milestones: ['Format chosen', 'All customers switched'],
    tasks: {
      done: 'Check legal requirements;Choose the invoice format;Select an access point;Map the invoice fields;Pilot with five customers;Collect customer addresses;Switch all customers;Stop the print run',
    },
  },
];
