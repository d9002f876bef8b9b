import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEntity, useTable } from '../../hooks/useEntities';
import { sizes } from '../../theme';
import { ENTITY_ICONS } from '../../theme/appearances';
import { IconLabel, Inline, Touchable } from '../Common';

/** Links to the decisions that an initiative serves. It renders nothing where there are none. */
export function DecisionLinks({ initiativeId }: { initiativeId: string }): ReactNode {
  const navigation = useNavigation();
  const decisionsById = useTable('decision');
  const decisionIds = useEntity('initiative', initiativeId)?.decision_ids ?? [];
  const decisions = compact(decisionIds.map((id) => decisionsById[id]));
  if (decisions.length === 0) return null;
  return (
    <Inline wrap gap={0} style={styles.links}>
      {decisions.map(({ id, title }) => (
        <Touchable
          key={id}
          aria-label={`Decision: ${title}`}
          onPress={() => navigation.navigate('DecisionDetail', { decisionId: id })}
          style={styles.link}
        >
          <IconLabel icon={ENTITY_ICONS.decision} label={title} color="secondary" />
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: 16, flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
});
