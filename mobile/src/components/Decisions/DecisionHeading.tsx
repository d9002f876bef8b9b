import { isReviewOverdue } from '@throughline/domain/decisions';
import type { Decision } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { Inline, PendingBadge, Stack, Text } from '../Common';
import { describeDecisionStatus, describeReviewDate } from './decisionText';

export function DecisionHeading({ decision }: { decision: Decision }): ReactNode {
  const currentDate = useCurrentDate();
  const sponsor = useEntity('member', decision.sponsor_id);
  const approver = useEntity('member', decision.approved_by);
  const reviewText = describeReviewDate(decision, currentDate);
  return (
    <Stack gap={4}>
      <Inline align="flex-start">
        <Text role="heading" size={22} weight="bold" grow>
          {decision.title}
        </Text>
        <PendingBadge id={decision.id} />
      </Inline>
      <Stack gap={0}>
        <Text size={14} color="textMuted">
          {describeDecisionStatus(decision)}
        </Text>
        <Text size={14} color="textMuted">
          {sponsor ? `Sponsor: ${sponsor.display_name}` : 'No sponsor'}
          {reviewText && ' · '}
          <Text size={14} color={isReviewOverdue(decision, currentDate) ? 'warning' : 'textMuted'}>
            {reviewText}
          </Text>
        </Text>
        {approver && (
          <Text size={14} color="textMuted">
            {`Approval recorded by ${approver.display_name}`}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
