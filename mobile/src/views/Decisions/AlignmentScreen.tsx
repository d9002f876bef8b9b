import { useNavigation } from '@react-navigation/native';
import type { Alignment } from '@throughline/domain/alignment';
import { getRecordTitle } from '@throughline/domain/entities';
import { formatHourTotal } from '@throughline/domain/format';
import { mapValues } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Inline,
  Notice,
  PagedItems,
  ProgressBar,
  QueryFallback,
  RowGroup,
  Section,
  Segments,
  Text,
  Touchable,
} from '../../components/Common';
import { ALIGNMENT_PERIODS, AlignmentCard } from '../../components/Decisions/AlignmentSummary';
import { useAlignment } from '../../components/Decisions/useDecisions';
import { Header, Screen, ScrollContent } from '../../components/Layout';
import { useTable } from '../../hooks/useEntities';
import { createOptions } from '../../utils/options';

type PeriodName = keyof typeof ALIGNMENT_PERIODS;

const PAGE_SIZE = 20;
const PERIOD_OPTIONS = createOptions<PeriodName>(mapValues(ALIGNMENT_PERIODS, ({ label }) => label));

interface HoursSectionProps {
  title: string;
  entityName: 'decision' | 'initiative';
  items: Alignment['hours_by_decision'];
  sectionHours: number;
  totalHours: number;
  onOpenRecord(id: string): void;
}

function HoursSection({
  title,
  entityName,
  items,
  sectionHours,
  totalHours,
  onOpenRecord,
}: HoursSectionProps): ReactNode {
  const recordsById = useTable(entityName);
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={formatHourTotal(sectionHours)}>
      <PagedItems items={items} pageSize={PAGE_SIZE}>
        {(visibleItems) => (
          <RowGroup>
            {visibleItems.map(({ id, hours }) => (
              <Touchable key={id} onPress={() => onOpenRecord(id)} style={styles.row}>
                <Inline align="flex-start">
                  <Text numberOfLines={2} grow>
                    {getRecordTitle(entityName, recordsById[id] ?? {})}
                  </Text>
                  <Text weight="semibold">{formatHourTotal(hours)}</Text>
                </Inline>
                <ProgressBar
                  label="Share of all hours"
                  percent={(hours * 100) / totalHours}
                  color={entityName === 'decision' ? 'primary' : 'warning'}
                />
              </Touchable>
            ))}
          </RowGroup>
        )}
      </PagedItems>
    </Section>
  );
}

export function AlignmentScreen(): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<PeriodName>('month');
  const { label, dayCount } = ALIGNMENT_PERIODS[period];
  const { data: alignment, ...status } = useAlignment(dayCount);
  return (
    <Screen header={<Header title="Where the hours went" />}>
      <ScrollContent>
        <Segments<PeriodName> label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        <QueryFallback status={status}>
          {alignment && (
            <>
              <AlignmentCard alignment={alignment} periodLabel={label} />
              <HoursSection
                title="Hours per decision"
                entityName="decision"
                items={alignment.hours_by_decision}
                sectionHours={alignment.aligned_hours}
                totalHours={alignment.total_hours}
                onOpenRecord={(decisionId) => navigation.navigate('DecisionDetail', { decisionId })}
              />
              <HoursSection
                title="Initiatives with no approved decision"
                entityName="initiative"
                items={alignment.hours_by_unaligned_initiative}
                sectionHours={alignment.total_hours - alignment.aligned_hours}
                totalHours={alignment.total_hours}
                onOpenRecord={(initiativeId) => navigation.navigate('InitiativeDetail', { initiativeId })}
              />
              {alignment.hours_by_decision.length > 1 && (
                <Notice text="An initiative that serves several decisions counts under each of them, and once in the total." />
              )}
            </>
          )}
        </QueryFallback>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 } });
