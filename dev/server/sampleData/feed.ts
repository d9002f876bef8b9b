export interface SamplePost {
  day: number;
  author: string;
  initiative?: string;
  body: string;
  imageSvg?: string;
  likeCount: number;
  /** `[author, body]` */
  comments: [string, string][];
}

const HOUSE_COLORS = ['#B5402F', '#E8B04A', '#F3EDE0', '#2F6F73', '#D9772F', '#8E2F2A', '#EBD9A8'];

function drawHouse(color: string, index: number): string {
  const height = 150 + ((index * 47) % 80);
  const windows = [22, 70].flatMap((x) =>
    [18, 66].map((y) => `<rect x="${x}" y="${y - height}" width="24" height="30" fill="#21394A"/>`),
  );
  return `<g transform="translate(${170 + index * 124} 540)">
    <path d="M0 0V${-height}l58 -62l58 62V0z" fill="${color}"/>
    <path d="M-4 ${4 - height}l62 -66l62 66" fill="none" stroke="#FFFFFF" stroke-width="8"/>
    <rect x="44" y="-44" width="28" height="44" fill="#21394A"/>${windows.join('')}</g>`;
}

const HARBOUR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5C9CC9"/><stop offset="1" stop-color="#FBD9B0"/></linearGradient>
  <rect width="1200" height="560" fill="url(#sky)"/>
  <circle cx="960" cy="170" r="60" fill="#FFF3D6"/>
  <path d="M0 330L210 130L400 280L590 110L860 320L1040 230L1200 330V560H0z" fill="#7E9DB8"/>
  <path d="M147 190L210 130L286 190L235 178L200 205zM512 180L590 110L680 180L620 168L575 200z" fill="#FFFFFF"/>
  <path d="M0 420Q300 270 600 380T1200 380V560H0z" fill="#3E6570"/>
  <g id="houses">${HOUSE_COLORS.map(drawHouse).join('')}</g>
  <rect y="556" width="1200" height="244" fill="#1F5673"/>
  <use href="#houses" transform="translate(0 934) scale(1 -0.7)" opacity="0.22"/>
  <rect y="540" width="1200" height="18" fill="#2A2F36"/>
  <path d="M860 700h190l-34 40H890z" fill="#B5402F"/><path d="M950 690V560L880 690zM960 690V585l66 105z" fill="#FFFFFF"/>
</svg>`;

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
    imageSvg: HARBOUR_SVG,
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
