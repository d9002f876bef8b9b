import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Button, Card, HealthBadge, Notice, QueryFallback, Row, RowGroup, Section } from '../Common';
import type { OpenWork } from './useOpenWork';

interface OpenWorkSectionProps {
  memberId: string;
  openWork: OpenWork;
  onReassign(): void;
}

export function OpenWorkSection({ memberId, openWork, onReassign }: OpenWorkSectionProps): ReactNode {
  const navigation = useNavigation();
  const { task: tasks, initiative: initiatives, issue: issues } = openWork.records;
  return (
    <Section title="Open work">
      <QueryFallback status={openWork} isCompact>
        {openWork.isEmpty ? (
          <Card>
            <Notice icon="check" text="No open tasks, initiatives or issues" />
          </Card>
        ) : (
          <>
            <RowGroup>
              {tasks.length > 0 && (
                <Row
                  icon={ENTITY_ICONS.task}
                  title={formatCount(tasks.length, 'open task')}
                  onPress={() => navigation.navigate('TaskList', { assigneeId: memberId, status: 'open' })}
                />
              )}
              {issues.length > 0 && (
                <Row
                  icon={ENTITY_ICONS.issue}
                  title={formatCount(issues.length, 'open issue')}
                  onPress={() => navigation.navigate('Issues', { ownerId: memberId })}
                />
              )}
              {initiatives.map(({ id, name, health }) => (
                <Row
                  key={id}
                  icon={ENTITY_ICONS.initiative}
                  title={name}
                  badge={<HealthBadge health={health} />}
                  onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: id })}
                />
              ))}
            </RowGroup>
            <Button
              variant="outline"
              icon="account-arrow-right-outline"
              label="Reassign open work"
              onPress={onReassign}
            />
          </>
        )}
      </QueryFallback>
    </Section>
  );
}
