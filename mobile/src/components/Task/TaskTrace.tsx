import { useNavigation } from '@react-navigation/native';
import type { Task } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Icon, Inline, Text, Touchable } from '../Common';
import { DecisionLinks } from '../Decisions/DecisionLinks';

interface TraceLinkProps {
  icon: IconName;
  kind: string;
  title: string;
  onPress(): void;
}

function TraceLink({ icon, kind, title, onPress }: TraceLinkProps): ReactNode {
  return (
    <Touchable role="link" aria-label={`${kind}: ${title}`} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={14} color="secondary" />
      <Text size={12} color="secondary" numberOfLines={2}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Why the task exists: decision › initiative › milestone. */
export function TaskTrace({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const initiativeId = task.initiative_id;
  const initiative = useEntity('initiative', initiativeId);
  const milestone = useEntity('milestone', task.milestone_id);
  return (
    <View style={styles.trace}>
      <DecisionLinks initiativeId={initiativeId} />
      <Inline gap={4} style={styles.initiativeLinks}>
        {initiative && (
          <TraceLink
            icon="subdirectory-arrow-right"
            kind="Initiative"
            title={initiative.name}
            onPress={() => navigation.navigate('InitiativeDetail', { initiativeId })}
          />
        )}
        {milestone && (
          <TraceLink
            icon="chevron-right"
            kind="Milestone"
            title={milestone.title}
            onPress={() => navigation.navigate('Board', { initiativeId, milestoneId: milestone.id })}
          />
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  trace: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  initiativeLinks: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    minWidth: 72,
    minHeight: sizes.touchTarget,
  },
});
