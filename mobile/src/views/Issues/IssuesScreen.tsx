import type { ReactNode } from 'react';
import { Button, EmptyState, QueryFallback } from '../../components/Common';
import { IssueList } from '../../components/Issues/IssueList';
import { Header, Screen, ScrollContent } from '../../components/Layout';
import { useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { ENTITY_ICONS } from '../../theme/appearances';

export function IssuesScreen({ navigation, route: { params } }: ScreenProps<'Issues'>): ReactNode {
  const initiative = useEntity('initiative', params?.initiativeId);
  const initiatives = useScope('initiative');
  return (
    <Screen header={<Header title="Issues" subtitle={initiative?.name} />}>
      {initiatives.records.length > 0 ? (
        <IssueList {...params} />
      ) : (
        <ScrollContent>
          <QueryFallback status={initiatives}>
            <EmptyState
              icon={ENTITY_ICONS.issue}
              title="No issues yet"
              message="An issue belongs to an initiative, and there is none yet."
            >
              <Button
                variant="outline"
                label="Open Portfolio"
                onPress={() => navigation.popTo('Tabs', { screen: 'Portfolio' })}
              />
            </EmptyState>
          </QueryFallback>
        </ScrollContent>
      )}
    </Screen>
  );
}
