import type { Initiative } from '@throughline/domain/entities';
import { joinDetails } from '@throughline/domain/format';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { colors } from '../../theme';
import { INITIATIVE_STATUS_COLORS } from '../../theme/appearances';
import { Inline, MemberAvatar, Text } from '../Common';

/** The owner, the org unit and the status. */
export function InitiativeOwnerLine({ initiative }: { initiative: Initiative }): ReactNode {
  const owner = useEntity('member', initiative.owner_id);
  const unit = useEntity('org_unit', initiative.org_unit_id);
  const statusColor = INITIATIVE_STATUS_COLORS[initiative.status];
  return (
    <Inline>
      <MemberAvatar memberId={initiative.owner_id} />
      <Text size={14} color="textMuted" numberOfLines={1} grow>
        {joinDetails([owner?.display_name, unit?.name])}
      </Text>
      <Inline gap={4}>
        <View style={[styles.statusDot, { backgroundColor: colors[statusColor] }]} />
        <Text size={12} color={statusColor}>
          {INITIATIVE_STATUS_LABELS[initiative.status]}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({ statusDot: { width: 8, height: 8, borderRadius: 4 } });
