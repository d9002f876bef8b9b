import type { DecisionStatus } from '@throughline/domain/entities';
import { type SampleComment, seedComments } from './comments';
import type { SampleWriter } from './SampleWriter';

interface SampleDecision {
  title: string;
  status: DecisionStatus;
  committee: string;
  sponsor: string;
  decidedDay: number | null;
  reviewDay: number | null;
  rationale: string;
  outcome: string;
  comments?: SampleComment[];
}

const DECISIONS: SampleDecision[] = [
  {
    title: 'Cut operating cost by 12%',
    status: 'approved',
    committee: 'Executive board',
    sponsor: 'Maria',
    decidedDay: -209,
    reviewDay: 83,
    rationale: 'Margins fell three years running while purchasing stayed split across five units.',
    outcome: 'Operating cost 12% below the last full year, with no loss of delivery reliability.',
    comments: [
      ['Victor', -8, 'How much of the 12% is already under contract?'],
      ['Priya', -8, 'About seven points. Freight adds another once it is signed.'],
    ],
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
    comments: [['Victor', -5, 'Let us hold the review once the pilot has a new date.']],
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
    comments: [['Omar', -1, 'Production can host the workshop. Who will lead this?']],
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

export function seedDecisions(writer: SampleWriter): void {
  for (const { sponsor, decidedDay, reviewDay, outcome, comments, ...values } of DECISIONS) {
    const id = writer.enqueueCreate(['Hannah', decidedDay ?? -5], 'decision', {
      ...values,
      expected_outcome: outcome,
      sponsor_id: writer.getMember(sponsor).id,
      decided_on: decidedDay === null ? null : writer.getDate(decidedDay),
      review_date: reviewDay === null ? null : writer.getDate(reviewDay),
    });
    seedComments(writer, 'decision', id, comments);
  }
}
