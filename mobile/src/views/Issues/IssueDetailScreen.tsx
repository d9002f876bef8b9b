import { useNavigation } from '@react-navigation/native';
import type { Issue } from '@throughline/domain/entities';
import { formatElapsedTime } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { CommentThread } from '../../components/Comments/CommentThread';
import { ActionMenu, Inline, PendingBadge, Stack, Text } from '../../components/Common';
import { HistorySection } from '../../components/History/HistorySection';
import { IssueProperties } from '../../components/Issues/IssueProperties';
import { IssueWorkflow } from '../../components/Issues/IssueWorkflow';
import { Header, RecordScreen, Screen, ScrollContent } from '../../components/Layout';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';

function IssueMenu({ issue }: { issue: Issue }): ReactNode {
  const navigation = useNavigation();
  const deleteIssue = useDeleteRecord('issue');
  const canEdit = useCanWrite('issue', 'update', issue);
  const canDelete = useCanWrite('issue', 'delete', issue);
  return (
    <ActionMenu
      title="Issue"
      subtitle={issue.title}
      actions={[
        canEdit && {
          label: 'Edit issue',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('IssueEditor', { issueId: issue.id }),
        },
        canDelete && {
          label: 'Delete issue',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteIssue(issue.id, 'It is removed for everyone, with its discussion.'),
        },
      ]}
    />
  );
}

function IssueDetail({ issue }: { issue: Issue }): ReactNode {
  const creator = useEntity('member', issue.created_by);
  const elapsedTime = formatElapsedTime(issue.created_at, useNow());
  return (
    <Screen
      header={
        <Header title="Issue">
          <IssueMenu issue={issue} />
        </Header>
      }
    >
      <ScrollContent>
        <Stack gap={4}>
          <Text role="heading" size={22} weight="bold">
            {issue.title}
          </Text>
          <Inline>
            <Text size={12} color="textMuted" grow>
              Raised by {creator?.display_name} · {elapsedTime}
            </Text>
            <PendingBadge id={issue.id} />
          </Inline>
        </Stack>
        {issue.description ? <Text selectable>{issue.description}</Text> : null}
        <IssueWorkflow issue={issue} />
        <IssueProperties issue={issue} />
        <CommentThread title="Discussion" targetType="issue" targetId={issue.id} />
        <HistorySection filter={{ entity_id: issue.id }} />
      </ScrollContent>
    </Screen>
  );
}

export function IssueDetailScreen({ route: { params } }: ScreenProps<'IssueDetail'>): ReactNode {
  return (
    <RecordScreen entityName="issue" id={params.issueId}>
      {(issue) => <IssueDetail issue={issue} />}
    </RecordScreen>
  );
}
