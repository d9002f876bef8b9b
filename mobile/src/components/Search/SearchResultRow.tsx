import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  DECISION_STATUS_LABELS,
  INITIATIVE_STATUS_LABELS,
  ISSUE_STATUS_LABELS,
  TASK_STATUS_LABELS,
} from '@throughline/domain/labels';
import type { SearchResult } from '@throughline/domain/search';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { getRecordRoute } from '../../navigation/recordRoutes';
import type { ColorName } from '../../theme';
import {
  DECISION_STATUS_COLORS,
  ENTITY_ICONS,
  INITIATIVE_STATUS_COLORS,
  TASK_STATUS_APPEARANCES,
} from '../../theme/appearances';
import { Badge, Row } from '../Common';

// A status that two entities share has the same label in both.
const STATUS_LABELS = {
  ...DECISION_STATUS_LABELS,
  ...INITIATIVE_STATUS_LABELS,
  ...TASK_STATUS_LABELS,
  ...ISSUE_STATUS_LABELS,
};
const STATUS_COLORS: Record<SearchResult['status'], ColorName> = {
  ...DECISION_STATUS_COLORS,
  ...INITIATIVE_STATUS_COLORS,
  ...mapValues(TASK_STATUS_APPEARANCES, ({ color }) => color),
  open: 'secondary',
  resolved: 'success',
};

export function SearchResultRow({ result }: { result: SearchResult }): ReactNode {
  const navigation = useNavigation();
  const initiative = useEntity('initiative', result.initiative_id);
  return (
    <Row
      icon={ENTITY_ICONS[result.entity_type]}
      iconColor="secondary"
      title={result.title}
      subtitle={initiative?.name}
      trailing={<Badge label={STATUS_LABELS[result.status]} color={STATUS_COLORS[result.status]} />}
      onPress={() =>
        navigation.dispatch(CommonActions.navigate(...getRecordRoute(result.entity_type, result.id)))
      }
    />
  );
}
