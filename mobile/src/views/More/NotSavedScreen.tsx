import { formatCount } from '@throughline/domain/format';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Button, Card, EmptyState, Inline, Notice, Text } from '../../components/Common';
import { Header, List, Screen } from '../../components/Layout';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppSelector, useOrganisation, useSession } from '../../hooks/useSession';
import { selectPendingWriteCount, selectTables } from '../../store/selectors';
import type { FailedCommand } from '../../sync/commands';
import { describeCommand } from '../../sync/messages';
import { describeErrorBody } from '../../utils/errorMessages';
import { describeFieldValues } from '../../utils/fieldValues';
import { showToast } from '../../utils/toast';

function FailedWriteCard({ command }: { command: FailedCommand }): ReactNode {
  const { queue } = useSession();
  const { currency } = useOrganisation();
  const confirmAction = useConfirm();
  const content = useAppSelector((state) =>
    describeFieldValues({ tables: selectTables(state), currency }, command.entityName, command.values),
  );

  async function copyContent(): Promise<void> {
    await setStringAsync(content);
    showToast('Copied', { tone: 'success' });
  }

  async function discardWrite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: 'It cannot be recovered.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discardCommand(command);
  }

  const reason = describeErrorBody(command.error);
  return (
    <Card testID="failed-write">
      <Text weight="semibold">{describeCommand(command)}</Text>
      {content ? (
        <Text size={14} color="textMuted" numberOfLines={12}>
          {content}
        </Text>
      ) : null}
      <Notice
        icon="alert-circle-outline"
        color="warning"
        text={command.isDependent ? `It depends on an earlier change that was refused. ${reason}` : reason}
      />
      <Inline wrap justify="flex-end">
        <Button variant="danger" isCompact label="Discard" onPress={discardWrite} />
        {content ? <Button variant="text" isCompact label="Copy" onPress={copyContent} /> : null}
        <Button variant="outline" isCompact label="Retry" onPress={() => queue.retryCommand(command)} />
      </Inline>
    </Card>
  );
}

export function NotSavedScreen(): ReactNode {
  const failedCommands = useAppSelector((state) => state.queue.failed);
  const pendingCount = useAppSelector(selectPendingWriteCount);
  return (
    <Screen header={<Header title="Not saved" />}>
      <List
        data={failedCommands}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FailedWriteCard command={item} />}
        header={
          pendingCount > 0 && (
            <Notice
              icon="cloud-upload-outline"
              text={`${formatCount(pendingCount, 'change')} waiting to be sent.`}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title="Nothing was refused"
            message="If the server refuses a change, it stays here until you retry or discard it."
          />
        }
      />
    </Screen>
  );
}
