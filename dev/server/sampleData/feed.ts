import { randomUUID } from 'node:crypto';
import { storeImage } from '@throughline/server/modules/images/service';
import { updateRows } from '@throughline/server/resources/repository';
import { createRecord } from '@throughline/server/resources/service';
import sharp from 'sharp';
import { type SampleComment, seedComments } from './comments';
import { HARBOUR_SVG } from './harbourPicture';
import type { Authorship, SampleWriter } from './SampleWriter';

interface SamplePost {
  authorship: Authorship;
  initiative?: string;
  body: string;
  imageSvg?: string;
  likeCount: number;
  comments?: SampleComment[];
}

const MESSAGES: SamplePost[] = [
  {
    authorship: ['Hannah', -12],
    body: 'Please submit your timesheet by Friday noon. Finance uses the hours for the quarterly forecast.',
    likeCount: 3,
    comments: [
      ['Ravi', -11, 'Can a week be corrected after that?'],
      ['Hannah', -11, 'Yes, ask me to unlock it.'],
    ],
  },
  {
    authorship: ['Omar', -7],
    initiative: 'Energy efficiency',
    body: 'The night shift found and fixed 43 compressed air leaks. That alone pays for the new meters.',
    likeCount: 17,
    comments: [
      ['Maria', -7, 'Please pass on my thanks to the shift.'],
      ['Priya', -6, 'Could they walk through the warehouse next?'],
    ],
  },
  {
    authorship: ['Maria', -3],
    body: 'The next steering meeting is in two weeks. Please update your indicators the day before.',
    likeCount: 9,
    comments: [['Jonas', -2, 'I will bring a new date for the ERP pilot.']],
  },
  {
    authorship: ['Lena', -1],
    initiative: 'Nordic launch',
    body: 'First distributor signed in Oslo. Thank you @Alex Morgan for the interviews.',
    imageSvg: HARBOUR_SVG,
    likeCount: 14,
    comments: [
      ['Ingrid', -1, 'Excellent news. When do they place a first order?'],
      ['Søren', 0, 'Next month, after the product training.'],
      ['Alex', 0, 'Two more interviews to go this week.'],
    ],
  },
];

const STATUS_UPDATES: SamplePost[] = [
  {
    authorship: ['Priya', -14],
    initiative: 'Procurement savings',
    body: 'The energy contract is signed. Freight and packaging are the last two large categories.',
    likeCount: 5,
  },
  {
    authorship: ['Priya', 0],
    initiative: 'Procurement savings',
    body: 'Freight talks close this week. Coverage lags because two units still buy off contract. @Maria Costa we need a ruling by Friday.',
    likeCount: 6,
    comments: [
      ['Maria', 0, 'Send me the two largest cases and I will call the unit heads.'],
      ['Tomás', 0, 'Both are packaging. I am writing them up now.'],
      ['Victor', 0, 'Finance can block those accounts once Maria has ruled.'],
    ],
  },
  {
    authorship: ['Jonas', -34],
    initiative: 'ERP rollout',
    body: 'Payables are configured. The first trial load is planned for next month.',
    likeCount: 4,
  },
  {
    authorship: ['Jonas', -3],
    initiative: 'ERP rollout',
    body: 'The pilot date is at risk until the opening balances reconcile. Finance has lent us two people for the next fortnight.',
    likeCount: 2,
    comments: [['Victor', -2, 'Better a late pilot than wrong balances.']],
  },
  {
    authorship: ['Lena', -21],
    initiative: 'Customer portal',
    body: 'The German version is live, and the pricing fault that pilot customers reported is fixed.',
    likeCount: 7,
  },
  {
    authorship: ['Lena', -5],
    initiative: 'Customer portal',
    body: 'Ordering is in final testing. Pilot customers already place a third of their orders online.',
    likeCount: 11,
  },
  {
    authorship: ['Lena', -8],
    initiative: 'Nordic launch',
    body: 'The market study is complete and talks with four distributors are under way.',
    likeCount: 5,
  },
  {
    authorship: ['Hannah', -19],
    initiative: 'Shared services',
    body: 'Three of five units now send their invoices to the shared team.',
    likeCount: 8,
  },
  {
    authorship: ['Omar', -18],
    initiative: 'Energy efficiency',
    body: 'Every shift leader is trained, and consumption has fallen for the fourth month running.',
    likeCount: 6,
  },
  {
    authorship: ['Omar', -2],
    initiative: 'Energy efficiency',
    body: 'We reached the energy target a quarter early. The heat exchanger takes us 6% over budget.',
    likeCount: 12,
    comments: [['Victor', -1, 'The grant should cover the overrun. Please claim it this quarter.']],
  },
  {
    authorship: ['Jonas', -6],
    initiative: 'Group reporting',
    body: 'The board agreed the twenty core figures. The sales feed is next.',
    likeCount: 3,
  },
  {
    authorship: ['Chloé', -11],
    initiative: 'Leadership academy',
    body: 'Eighteen people have been nominated for the first group.',
    likeCount: 10,
  },
];

function seedPost(writer: SampleWriter, kind: 'message' | 'status_update', sample: SamplePost): void {
  const { authorship, initiative, body, imageSvg, likeCount, comments } = sample;
  const id = randomUUID();
  const likerIds = writer.members.slice(-likeCount).map((member) => member.id);
  writer.enqueueWrite(authorship, async (context) => {
    await createRecord(context, 'post', {
      id,
      kind,
      body,
      initiative_id: initiative && writer.getId('initiative', initiative),
      ...(imageSvg && (await storeImage(context, await sharp(Buffer.from(imageSvg)).png().toBuffer()))),
    });
    await updateRows(context, 'post', { id }, { liked_by_member_ids: likerIds, like_count: likeCount });
  });
  seedComments(writer, 'post', id, comments);
}

export function seedFeed(writer: SampleWriter): void {
  for (const sample of STATUS_UPDATES) seedPost(writer, 'status_update', sample);
  for (const sample of MESSAGES) seedPost(writer, 'message', sample);
}
