import type { InitiativeStatus } from '@throughline/domain/entities';

export interface SampleInitiative {
  name: string;
  description: string;
  owner: string;
  unit: string;
  status: InitiativeStatus;
  /** The start and the end, as offsets from the current date. */
  days: [number, number];
  budget: number;
  spend?: number;
  decision?: string;
  team: string[];
  milestones: string[];
  /** `[name, kind, unit, target, higher is better, monthly values]` */
  indicators?: [string, 'KPI' | 'KFI', string, number, boolean, number[]][];
  /** Semicolon-separated `title|assignee|due day`. The last two are optional; an empty due day means no due date. */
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
    decision: 'Cut operating cost by 12%',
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
    tasks: {
      done: 'Extract two years of invoices|Peter;Classify spend by category;Agree the savings method with Finance;Rank suppliers by volume;Interview the unit buyers;Define category teams;Tender office supplies;Tender temporary labour;Renegotiate the steel framework;Cancel unused subscriptions;Standardise payment terms;Publish the buying guide;Train requisitioners;Merge duplicate supplier records;Review the fleet leases;Sign the energy contract;Audit the first savings;Report to the board',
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
    decision: 'One finance platform',
    team: ['Felix', 'Grace', 'Katrin', 'Jonas'],
    milestones: ['Design signed off', 'Pilot unit live', 'All units live'],
    indicators: [['Days to close the month', 'KPI', 'days', 5, false, [11, 11, 10, 9, 9, 8]]],
    tasks: {
      done: 'Select the implementation partner;Map the current close;Design the chart of accounts;Define approval limits;Set up the test system;Configure the general ledger;Configure payables;Clean customer master data;Agree the cut-over approach',
      in_progress:
        'Configure fixed assets;Build the bank interface;Write acceptance scripts;Agree the pilot plan',
      blocked: 'Load opening balances|Katrin|-4',
      todo: 'Review the data migration plan|Alex|0;Train the finance key users|Alex|12;Test intercompany postings;Rehearse the cut-over;Set up user roles;Archive the old ledgers;Run the first parallel close;Plan support after go-live;Migrate the second unit;Migrate the last two units',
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
    decision: 'Serve customers online first',
    team: ['Mei', 'Zoë', 'Luca'],
    milestones: ['Pilot customers live', 'Ordering released', 'Open to all customers'],
    indicators: [['Active customer accounts', 'KPI', '', 300, true, [20, 65, 140, 210, 290, 340]]],
    tasks: {
      done: 'Interview twenty customers;Sketch the main journeys;Choose the platform;Build sign-in;Show order status;Add invoice download;Connect live stock levels;Run a security review;Recruit pilot customers;Write the help pages;Add delivery notifications;Translate into German;Load contract prices;Measure pilot usage',
      in_progress: 'Test repeat ordering;Train the service desk;Brief the account managers',
      todo: 'Invite all remaining customers;Add returns requests;Retire the fax order form',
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
    decision: 'Enter the Nordic market',
    team: ['Søren', 'Elin', 'Lena'],
    milestones: ['Market study complete', 'First three distributors', 'Trade fair launch'],
    indicators: [['Order intake', 'KFI', 'EUR', 4_000_000, true, [0, 90_000, 310_000]]],
    tasks: {
      done: 'Size the three markets;List candidate distributors;Check product approvals;Draft the distributor agreement',
      in_progress:
        'Set Nordic list prices;Translate the catalogue;Negotiate with Swedish distributors;Interview Oslo distributors|Alex|1',
      todo: 'Shortlist Danish distributors;Visit Gothenburg customers;Register for Norwegian VAT;Hire a field engineer;Book the trade fair stand;Train distributor staff;Plan the launch campaign;Agree the returns process;Ship demonstration kits;Review the first quarter',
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
    decision: 'Cut operating cost by 12%',
    team: ['Nadia', 'Katrin', 'Hannah', 'Aisha'],
    milestones: ['Scope agreed', 'Payables moved', 'Payroll moved'],
    indicators: [['Cost per invoice', 'KPI', 'EUR', 9, false, [14.2, 13.1, 11.4, 9.8, 8.9]]],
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
    decision: 'Cut operating cost by 12%',
    team: ['Daniel', 'Beatriz', 'Omar'],
    milestones: ['Meters installed', 'Heat recovery running', 'Certification audit'],
    indicators: [['Energy per unit', 'KPI', 'kWh', 40, false, [47, 46, 44, 42, 41, 39]]],
    tasks: {
      done: 'Audit both plants;Install sub-meters;Fix compressed air leaks;Replace hall lighting;Insulate the furnaces;Add weekend shutdown lists;Apply for the efficiency grant;Tune the ventilation;Train shift leaders;Order the heat exchanger;Publish weekly consumption',
      in_progress: 'Install heat recovery;Fit variable-speed drives;Prepare the certification file',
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
    decision: 'One finance platform',
    team: ['Grace', 'Nadia'],
    milestones: ['Definitions agreed', 'Board pack automated', 'Unit dashboards live'],
    tasks: {
      done: 'Collect existing reports;Agree twenty core figures;Choose the reporting tool;Model the ledger data;Load three years of history',
      in_progress: 'Connect the sales feed;Build the board pack',
      todo: 'Define access by unit;Reconcile with statutory accounts;Build plant dashboards;Train the controllers;Add the cash forecast;Add headcount figures;Retire the spreadsheets;Document the data model',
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
    tasks: {
      done: 'Analyse order lines;Visit reference sites;Tender the shuttle system;Sign the supplier contract;Plan the temporary layout;Survey the floor',
      in_progress: 'Clear bay 3|Ravi|-9;Update the fire concept|Yusuf|-5',
      blocked: 'Install the racking|Ravi|-1',
      todo: 'Order picking stations|Yusuf|-6;Connect the warehouse system;Label the bins;Train the pickers;Run the load test;Agree the maintenance contract;Move the fast movers',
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
    tasks: {
      done: 'Survey new managers;Write the curriculum;Select trainers;Collect nominations',
      in_progress: 'Match mentors;Book the venues',
      todo: 'Send joining instructions;Run the first module;Set up peer groups;Collect feedback;Run the second module;Review the group projects;Plan the second group',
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
    decision: 'Enter the Nordic market',
    team: ['Elin', 'Ravi'],
    milestones: [],
    tasks: {
      todo: 'Compare logistics providers;Choose the spare parts range;Estimate running costs;Draft the service promise;Check customs rules;Present the business case',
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
    decision: 'Serve customers online first',
    team: ['Katrin', 'Felix'],
    milestones: ['Format chosen', 'All customers switched'],
    tasks: {
      done: 'Check legal requirements;Choose the invoice format;Select an access point;Map the invoice fields;Pilot with five customers;Collect customer addresses;Switch all customers;Stop the print run',
    },
  },
];
