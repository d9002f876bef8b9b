import { useNavigation } from '@react-navigation/native';
import type { Alignment, AlignmentGaps } from '@throughline/domain/alignment';
import { calculateProgress } from '@throughline/domain/initiatives';
import type { ReactNode } from 'react';
import { Card, Icon, Inline, Row, RowGroup, StackedBar, Text } from '../Common';
import { ALIGNMENT_GAP_NAMES, ALIGNMENT_GAP_TEXTS } from './decisionText';

export const ALIGNMENT_PERIODS = {
  month: { label: '4 weeks', dayCount: 28 },
  quarter: { label: '3 months', dayCount: 91 },
  year: { label: '12 months', dayCount: 365 },
} as const;

interface AlignmentCardProps {
  alignment: Alignment;
  periodLabel: string;
  onPress?(): void;
}

export function AlignmentCard({ alignment, periodLabel, onPress }: AlignmentCardProps): ReactNode {
  const { total_hours: totalHours, aligned_hours: alignedHours } = alignment;
  return (
    <Card onPress={onPress}>
      <Inline gap={12}>
        <Text size={28} weight="bold">
          {totalHours > 0 ? `${calculateProgress(alignedHours, totalHours)}%` : '—'}
        </Text>
        <Text size={14} color="textMuted" grow>
          {totalHours > 0
            ? `of the hours logged in the last ${periodLabel} served a decision`
            : `No hours were logged in the last ${periodLabel}`}
        </Text>
        {onPress && <Icon name="chevron-right" />}
      </Inline>
      <StackedBar
        segments={[
          { value: alignedHours, color: 'primary' },
          { value: totalHours - alignedHours, color: 'warning' },
        ]}
      />
    </Card>
  );
}

/** One row for each kind of gap that occurs. */
export function AlignmentGapRows({ gaps }: { gaps: AlignmentGaps }): ReactNode {
  const navigation = useNavigation();
  const gapNames = ALIGNMENT_GAP_NAMES.filter((gap) => gaps[gap].length > 0);
  if (gapNames.length === 0) return null;
  return (
    <RowGroup>
      {gapNames.map((gap) => (
        <Row
          key={gap}
          title={ALIGNMENT_GAP_TEXTS[gap].describeCount(gaps[gap].length)}
          titleSize={14}
          icon={ALIGNMENT_GAP_TEXTS[gap].icon}
          iconColor="warning"
          onPress={() => navigation.navigate('AlignmentGap', { gap })}
        />
      ))}
    </RowGroup>
  );
}
