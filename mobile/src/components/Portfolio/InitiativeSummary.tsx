import type { Initiative } from '@throughline/domain/entities';
import { joinDetails } from '@throughline/domain/format';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { getReportedHealth } from '@throughline/domain/portfolio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { colors } from '../../theme';
import { INITIATIVE_STATUS_COLORS } from '../../theme/appearances';
import { Inline, MemberAvatar, ProgressBar, Text } from '../Common';
import { CardTitle } from './CardTitle';

interface InitiativeSummaryProps {
  initiative: Initiative;
  titleSize?: 16 | 18;
}

/** The lines that every list shows: name and health, owner and status, and progress. */
export function InitiativeSummary({ initiative, titleSize }: InitiativeSummaryProps): ReactNode {
  const { id, name, status, owner_id: ownerId } = initiative;
  const owner = useEntity('member', ownerId);
  const unit = useEntity('org_unit', initiative.org_unit_id);
  const statusColor = INITIATIVE_STATUS_COLORS[status];
  return (
    <>
      <CardTitle recordId={id} title={name} health={getReportedHealth(initiative)} size={titleSize} />
      <Inline>
        <MemberAvatar memberId={ownerId} />
        <Text size={14} color="textMuted" numberOfLines={1} grow>
          {joinDetails([owner?.display_name, unit?.name])}
        </Text>
        <Inline gap={4}>
          <View style={[styles.statusDot, { backgroundColor: colors[statusColor] }]} />
          <Text size={12} color={statusColor}>
            {INITIATIVE_STATUS_LABELS[status]}
          </Text>
        </Inline>
      </Inline>
      <ProgressBar percent={initiative.progress} />
    </>
  );
}

const styles = StyleSheet.create({ statusDot: { width: 8, height: 8, borderRadius: 4 } });
