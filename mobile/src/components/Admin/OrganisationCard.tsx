import { type Member, ROLES } from '@throughline/domain/entities';
import { formatNumber } from '@throughline/domain/format';
import { ROLE_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../hooks/useSession';
import { ROLE_APPEARANCES } from '../Account/roles';
import { Card, Inline, StackedBar, Stat, Text } from '../Common';
import { PlanBadge } from './PlanBadge';

export function OrganisationCard({ activeMembers }: { activeMembers: readonly Member[] }): ReactNode {
  const { name, plan } = useOrganisation();
  const segments = [...ROLES].reverse().map((role) => ({
    label: ROLE_LABELS[role],
    color: ROLE_APPEARANCES[role].color,
    value: activeMembers.filter((member) => member.role === role).length,
  }));
  return (
    <Card style={{ gap: 12, paddingVertical: 16 }}>
      <Inline align="flex-start">
        <Text role="heading" size={18} weight="bold" numberOfLines={3} grow>
          {name}
        </Text>
        <PlanBadge plan={plan} />
      </Inline>
      <StackedBar segments={segments} />
      <Inline gap={4}>
        {segments.map(({ label, color, value }) => (
          <Stat
            key={label}
            value={formatNumber(value)}
            label={value === 1 ? label : `${label}s`}
            color={color}
          />
        ))}
      </Inline>
    </Card>
  );
}
