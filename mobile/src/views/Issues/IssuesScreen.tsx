import type { ReactNode } from 'react';
import { IssueList } from '../../components/Issues/IssueList';
import { Header, Screen } from '../../components/Layout';
import { useEntity } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';

export function IssuesScreen({ route: { params } }: ScreenProps<'Issues'>): ReactNode {
  const initiative = useEntity('initiative', params?.initiativeId);
  return (
    <Screen header={<Header title="Issues" subtitle={initiative?.name} />}>
      <IssueList initiativeId={params?.initiativeId} ownerId={params?.ownerId} />
    </Screen>
  );
}
