import { useNavigation } from '@react-navigation/native';
import type { Task } from '@throughline/domain/entities';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useEntity, useTable } from '../../hooks/useEntities';
import { ENTITY_ICONS, type IconName } from '../../theme/appearances';
import { IconLabel, Inline, Touchable } from '../Common';

interface TraceLinkProps {
  icon: IconName;
  kind: string;
  title: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

function TraceLink({ icon, kind, title, style, onPress }: TraceLinkProps): ReactNode {
  return (
    <Touchable role="link" aria-label={`${kind}: ${title}`} onPress={onPress} style={[styles.link, style]}>
      <IconLabel icon={icon} label={title} color="secondary" />
    </Touchable>
  );
}

/** Links to the task's ancestors: its decisions, and below them its initiative and milestone. */
export function TaskTrace({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const initiativeId = task.initiative_id;
  const initiative = useEntity('initiative', initiativeId);
  const milestone = useEntity('milestone', task.milestone_id);
  const decisionsById = useTable('decision');
  if (!initiative) return null;
  const decisions = compact(initiative.decision_ids.map((id) => decisionsById[id]));
  const lastLineStyle = [styles.lastLine, decisions.length === 0 && styles.firstLine];
  return (
    <View style={styles.trace}>
      {decisions.map(({ id, title }, index) => (
        <TraceLink
          key={id}
          icon={ENTITY_ICONS.decision}
          kind="Decision"
          title={title}
          style={index === 0 && styles.firstLine}
          onPress={() => navigation.navigate('DecisionDetail', { decisionId: id })}
        />
      ))}
      <Inline gap={4}>
        <TraceLink
          icon="subdirectory-arrow-right"
          kind="Initiative"
          title={initiative.name}
          style={lastLineStyle}
          onPress={() => navigation.navigate('InitiativeDetail', { initiativeId })}
        />
        {milestone && (
          <TraceLink
            icon="chevron-right"
            kind="Milestone"
            title={milestone.title}
            style={lastLineStyle}
            onPress={() => navigation.navigate('Board', { initiativeId, milestoneId: milestone.id })}
          />
        )}
      </Inline>
    </View>
  );
}

// The blank space above and below the lines is padding of the links, which enlarges their touch targets.
const styles = StyleSheet.create({
  trace: { marginBottom: -8, zIndex: 1 },
  link: { flexShrink: 1, minWidth: 72, paddingVertical: 4 },
  firstLine: { paddingTop: 16 },
  lastLine: { paddingBottom: 12 },
});
