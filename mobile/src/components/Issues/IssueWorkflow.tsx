import { type Issue, ISSUE_STATUSES, type IssueStatus } from '@throughline/domain/entities';
import { longTextSchema } from '@throughline/domain/fields';
import { isIssueOpen, listResolveSteps } from '@throughline/domain/issues';
import { ISSUE_STATUS_LABELS } from '@throughline/domain/labels';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useConfirm } from '../../hooks/useConfirm';
import { useCanWrite } from '../../hooks/useEntities';
import { useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { colors, radii } from '../../theme';
import { Button, Card, Inline, Stack, Text } from '../Common';
import { FormSheet, TextField } from '../Form';

const resolutionSchema = z.object({ resolution: longTextSchema.min(1, 'Say how the issue was resolved') });

function StatusSteps({ issue }: { issue: Issue }): ReactNode {
  const currentIndex = ISSUE_STATUSES.indexOf(issue.status);
  const reachedColor = isIssueOpen(issue) ? colors.primary : colors.success;
  return (
    <Inline gap={4} accessible role="img" aria-label={`Status: ${ISSUE_STATUS_LABELS[issue.status]}`}>
      {ISSUE_STATUSES.map((status, index) => (
        <Stack key={status} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? reachedColor : colors.background },
            ]}
          />
          <Text
            size={12}
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'text' : 'textMuted'}
            align="center"
            numberOfLines={1}
          >
            {ISSUE_STATUS_LABELS[status]}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

function ResolveSheet({ issue, onClose }: { issue: Issue; onClose(): void }): ReactNode {
  const writes = useWrites();
  const form = useZodForm({
    schema: resolutionSchema,
    defaultValues: { resolution: issue.resolution ?? '' },
    async onSubmit({ resolution }) {
      for (const step of listResolveSteps(issue, resolution))
        await writes.updateRecord('issue', issue.id, step);
    },
  });
  return (
    <FormSheet
      title="Resolve issue"
      subtitle={issue.title}
      submitLabel="Resolve"
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="resolution"
        label="Resolution note"
        placeholder="What was done?"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** The status of an issue, its resolution, and the transitions that the member may make. */
export function IssueWorkflow({ issue }: { issue: Issue }): ReactNode {
  const writes = useWrites();
  const confirmAction = useConfirm();
  const canEdit = useCanWrite('issue', 'update', issue);
  const [isResolving, setIsResolving] = useState(false);
  const setStatus = (status: IssueStatus): Promise<void> =>
    writes.updateRecord('issue', issue.id, { status });

  async function closeIssue(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Close this issue?',
      message: 'A closed issue cannot be reopened.',
      confirmLabel: 'Close issue',
    });
    if (isConfirmed) await setStatus('closed');
  }

  return (
    <Card style={styles.card}>
      <StatusSteps issue={issue} />
      {!isIssueOpen(issue) && (
        <Stack gap={2}>
          <Text size={12} weight="semibold" color="success">
            Resolution
          </Text>
          <Text size={14} selectable>
            {issue.resolution}
          </Text>
        </Stack>
      )}
      {canEdit && isIssueOpen(issue) && (
        <Inline>
          {issue.status === 'open' && (
            <Button
              variant="outline"
              label="Start work"
              isCompact
              grow
              onPress={() => setStatus('in_progress')}
            />
          )}
          <Button icon="check" label="Resolve" isCompact grow onPress={() => setIsResolving(true)} />
        </Inline>
      )}
      {canEdit && issue.status === 'resolved' && (
        <Inline>
          <Button variant="outline" label="Reopen" isCompact grow onPress={() => setStatus('open')} />
          <Button label="Close issue" isCompact grow onPress={closeIssue} />
        </Inline>
      )}
      {isResolving && <ResolveSheet issue={issue} onClose={() => setIsResolving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 16 },
  step: { flexGrow: 1, flexShrink: 1, minWidth: '20%' },
  bar: { height: 6, borderRadius: radii.badge },
});
