import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Text } from '../Common';
import { DecisionLinks } from '../Decisions/DecisionLinks';
import { IndicatorsSection } from '../Indicators/IndicatorsSection';
import { ScrollContent } from '../Layout';
import { AboutSection } from './AboutSection';
import { BudgetSection } from './BudgetSection';
import { BurnUpSection } from './BurnUpSection';
import { HoursSection } from './HoursSection';
import { MilestonesSection } from './MilestonesSection';
import { StatusUpdateSection } from './StatusUpdateSection';
import { SummaryCard } from './SummaryCard';

/** For estimating whether the header truncates the name, which the overview then repeats in full. */
const HEADER_WIDTHS = { controls: 156, character: 11 };

export function InitiativeOverview({ initiative }: { initiative: Initiative }): ReactNode {
  const { id: initiativeId, name } = initiative;
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNameTruncated = name.length * HEADER_WIDTHS.character * fontScale > width - HEADER_WIDTHS.controls;
  return (
    <ScrollContent>
      {isNameTruncated && (
        <Text size={18} weight="bold">
          {name}
        </Text>
      )}
      {initiative.decision_ids.length > 0 && (
        <View style={{ marginVertical: -12 }}>
          <DecisionLinks initiativeId={initiativeId} />
        </View>
      )}
      <SummaryCard initiative={initiative} />
      <Button
        icon="view-column-outline"
        label="Open board"
        onPress={() => navigation.navigate('Board', { initiativeId })}
      />
      <IndicatorsSection initiative={initiative} />
      <MilestonesSection initiative={initiative} />
      <StatusUpdateSection initiative={initiative} />
      {initiative.task_count > 0 && <BurnUpSection initiative={initiative} />}
      <BudgetSection initiative={initiative} />
      <HoursSection initiative={initiative} />
      <AboutSection initiative={initiative} />
    </ScrollContent>
  );
}
