import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@throughline/domain/format';
import type { ImportEntityName, ImportResult } from '@throughline/domain/imports';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useSession';
import { Button, Stack, Text } from '../Common';
import { usePagePadding } from '../Layout';
import { hasQuestion } from './questions';
import type { ImportFlow } from './useImport';

/** Says why the file cannot be imported yet. */
function describeBlocker({ errors, new_count: newCount }: ImportResult): string | undefined {
  if (errors.some(hasQuestion)) return 'Answer each question above to continue.';
  if (errors.some(({ code }) => code === 'missing_column')) return 'Tap a column to say what it holds.';
  if (errors.length > 0) return 'Correct the file, then choose it again.';
  return newCount === 0 ? 'Everything in this file is already here.' : undefined;
}

export function ImportFooter({
  entityName,
  flow,
}: {
  entityName: ImportEntityName;
  flow: ImportFlow;
}): ReactNode {
  const { state, isUploading } = flow;
  const navigation = useNavigation();
  const isOffline = !useIsOnline() && state.step !== 'done';
  const blocker = state.step === 'preview' ? describeBlocker(state.result) : undefined;
  const hint = isUploading ? 'Sending the file…' : isOffline ? 'Importing needs a connection.' : blocker;
  return (
    <Stack style={{ paddingHorizontal: usePagePadding(), paddingVertical: 12 }}>
      {hint && (
        <Text role="status" size={14} color="textMuted" align="center">
          {hint}
        </Text>
      )}
      {state.step === 'select' && (
        <Button icon="file-upload-outline" label="Choose a file" onPress={flow.selectFile} />
      )}
      {state.step === 'preview' && (
        <Button
          label={blocker ? 'Import' : `Import ${formatCount(state.result.new_count, entityName)}`}
          isDisabled={Boolean(blocker) || isUploading}
          onPress={flow.confirmImport}
        />
      )}
      {state.step === 'done' && <Button label="Done" onPress={() => navigation.goBack()} />}
    </Stack>
  );
}
