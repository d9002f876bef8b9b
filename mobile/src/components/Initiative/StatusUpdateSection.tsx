import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import { isStatusUpdateDue } from '@throughline/domain/initiatives';
import type { ReactNode } from 'react';
import { useCanWrite } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { Button, Section } from '../Common';
import { LatestStatusUpdate } from './LatestStatusUpdate';

export function StatusUpdateSection({ initiative }: { initiative: Initiative }): ReactNode {
  const navigation = useNavigation();
  const canPost = useCanWrite('post', 'create', { initiative_id: initiative.id, kind: 'status_update' });
  const isDue = isStatusUpdateDue(initiative, useCurrentDate());
  return (
    <Section title="Latest status update" detail={isDue ? 'Update due' : undefined}>
      <LatestStatusUpdate initiativeId={initiative.id} />
      {canPost && (
        <Button
          variant="outline"
          icon="bullhorn-outline"
          label="Post status update"
          isCompact
          onPress={() => navigation.navigate('StatusUpdateEditor', { initiativeId: initiative.id })}
        />
      )}
    </Section>
  );
}
