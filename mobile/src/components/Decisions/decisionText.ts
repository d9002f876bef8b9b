import type { AlignmentGaps } from '@throughline/domain/alignment';
import type { CalendarDate } from '@throughline/domain/dates';
import { hasApproval, isReviewOverdue } from '@throughline/domain/decisions';
import type { Decision } from '@throughline/domain/entities';
import { formatCount, formatDate, formatShortDate, joinDetails } from '@throughline/domain/format';
import { DECISION_STATUS_LABELS } from '@throughline/domain/labels';
import { ENTITY_ICONS, type IconName } from '../../theme/appearances';

export type AlignmentGapName = keyof AlignmentGaps;

interface AlignmentGapText {
  title: string;
  icon: IconName;
  advice: string;
  emptyTitle: string;
  describeCount(count: number): string;
}

export const ALIGNMENT_GAP_TEXTS: Record<AlignmentGapName, AlignmentGapText> = {
  decision_ids_without_initiative: {
    title: 'No active initiative',
    icon: ENTITY_ICONS.decision,
    advice: 'These decisions are approved, but no active initiative carries them out.',
    emptyTitle: 'Every approved decision has an active initiative',
    describeCount: (count) => `${formatCount(count, 'decision has', 'decisions have')} no active initiative`,
  },
  initiative_ids_without_decision: {
    title: 'No decision',
    icon: 'link-off',
    advice: 'These initiatives are active, but serve no approved or completed decision.',
    emptyTitle: 'Every active initiative serves a decision',
    describeCount: (count) => `${formatCount(count, 'initiative serves', 'initiatives serve')} no decision`,
  },
  decision_ids_past_review: {
    title: 'Past review date',
    icon: 'calendar-alert',
    advice: 'A decision leaves this list when it gets a new review date, is completed or is withdrawn.',
    emptyTitle: 'No review is overdue',
    describeCount: (count) =>
      `${formatCount(count, 'decision is past its', 'decisions are past their')} review date`,
  },
};

export const ALIGNMENT_GAP_NAMES = Object.keys(ALIGNMENT_GAP_TEXTS) as AlignmentGapName[];

/** "Approved 12 Jun 2026 · Executive board". */
export function describeDecisionStatus(decision: Decision): string {
  const label = DECISION_STATUS_LABELS[decision.status];
  const date = hasApproval(decision) && decision.decided_on && formatDate(decision.decided_on);
  const separator = decision.status === 'approved' ? ' ' : ' · Decided ';
  return joinDetails([date ? label + separator + date : label, decision.committee]);
}

/** "Review on 31 Mar" or "Review was due 1 Jan". */
export function describeReviewDate(decision: Decision, currentDate: CalendarDate): string | null {
  const prefix = isReviewOverdue(decision, currentDate) ? 'Review was due' : 'Review on';
  return decision.review_date && `${prefix} ${formatShortDate(decision.review_date, currentDate)}`;
}

export function describeDecisionDeletion({ title }: Decision): string {
  return `“${title}” and its discussion are removed for everyone. Its initiatives are kept.`;
}
