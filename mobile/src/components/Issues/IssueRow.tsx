import { useNavigation } from '@react-navigation/native';
import type { Issue } from '@throughline/domain/entities';
import { joinDetails } from '@throughline/domain/format';
import { isIssueOpen } from '@throughline/domain/issues';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { ENTITY_ICONS, ISSUE_SEVERITY_COLORS } from '../../theme/appearances';
import { PendingBadge, Row, Text } from '../Common';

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
      subtitle={
        <>
          <Text size={12} weight="semibold" color={isOpen ? severityColor : 'textMuted'}>
            {ISSUE_SEVERITY_LABELS[issue.severity]}
          </Text>
          {` · ${joinDetails(details)}`}
        </>
      }
      icon={isOpen ? ENTITY_ICONS.issue : 'check-circle-outline'}
      iconColor={isOpen ? severityColor : 'success'}
      badge={<PendingBadge id={issue.id} />}
      trailing={null}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}
