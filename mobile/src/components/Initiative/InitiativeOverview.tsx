import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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

/** The header of a phone truncates a longer name, so the overview repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 22;

export function InitiativeOverview({ initiative }: { initiative: Initiative }): ReactNode {
  const { id: initiativeId, name } = initiative;
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {name.length > MAX_HEADER_NAME_LENGTH && (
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
