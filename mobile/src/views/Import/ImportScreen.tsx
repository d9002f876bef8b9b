import type { Initiative } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { Card, EmptyState, Notice } from '../../components/Common';
import { FileGuide } from '../../components/Import/FileGuide';
import { ImportFooter } from '../../components/Import/ImportFooter';
import { PreviewContent } from '../../components/Import/PreviewContent';
import { useImport } from '../../components/Import/useImport';
import { Header, RecordScreen, Screen, ScrollContent } from '../../components/Layout';
import { useCanWrite } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';

const MESSAGES = {
  task: {
    forbidden: 'Only the initiative’s owner or an admin can import tasks.',
    done: 'Find them on the board.',
  },
  initiative: {
    forbidden: 'Only a leader or an admin can import initiatives.',
    done: 'Find them in the portfolio.',
  },
};

function ImportContent({ initiative }: { initiative?: Initiative }): ReactNode {
  const entityName = initiative ? 'task' : 'initiative';
  const canImport = useCanWrite(entityName, 'create', { initiative_id: initiative?.id });
  const flow = useImport(initiative?.id);
  const { state } = flow;
  const header = <Header title={`Import ${entityName}s`} subtitle={initiative?.name} />;
  if (!canImport) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-outline"
          title="You cannot import here"
          message={MESSAGES[entityName].forbidden}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ImportFooter entityName={entityName} flow={flow} />}>
      <ScrollContent key={state.step} isRefreshable={false}>
        {state.step === 'select' && state.errorMessage && (
          <Card>
            <Notice icon="alert-circle-outline" color="error" text={state.errorMessage} />
          </Card>
        )}
        {state.step === 'select' && <FileGuide entityName={entityName} />}
        {state.step === 'preview' && <PreviewContent entityName={entityName} preview={state} flow={flow} />}
        {state.step === 'done' && (
          <EmptyState
            icon="check"
            title={`${formatCount(state.result.created_count, entityName)} imported`}
            message={
              state.result.skipped_count > 0
                ? `Skipped as already here: ${formatCount(state.result.skipped_count, entityName)}.`
                : MESSAGES[entityName].done
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const initiativeId = route.params?.initiativeId;
  if (!initiativeId) return <ImportContent />;
  return (
    <RecordScreen entityName="initiative" id={initiativeId}>
      {(initiative) => <ImportContent initiative={initiative} />}
    </RecordScreen>
  );
}
