import { useNavigation } from '@react-navigation/native';
import type { Issue } from '@throughline/domain/entities';
import { isIssueOpen } from '@throughline/domain/issues';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@throughline/domain/labels';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { ENTITY_ICONS, ISSUE_SEVERITY_COLORS } from '../../theme/appearances';
import { Badge, PendingBadge, Row, Stack } from '../Common';

export function IssueRow({
  issue,
  hasInitiativeName,
}: {
  issue: Issue;
  hasInitiativeName?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const owner = useEntity('member', issue.owner_id);
  const initiative = useEntity('initiative', hasInitiativeName ? issue.initiative_id : null);
  const isOpen = isIssueOpen(issue);
  const severityColor = ISSUE_SEVERITY_COLORS[issue.severity];
  const details = [ISSUE_STATUS_LABELS[issue.status], owner?.display_name ?? 'No owner', initiative?.name];
  return (
    <Row
      testID="issue"
      title={issue.title}
      subtitle={compact(details).join(' · ')}
      icon={isOpen ? ENTITY_ICONS.issue : 'check-circle-outline'}
      iconColor={isOpen ? severityColor : 'success'}
      trailing={
        <Stack gap={4} align="flex-end">
          <Badge label={ISSUE_SEVERITY_LABELS[issue.severity]} color={isOpen ? severityColor : 'textMuted'} />
          <PendingBadge id={issue.id} />
        </Stack>
      }
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}
