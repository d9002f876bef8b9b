import type { Member, Role } from '@throughline/domain/entities';
import { ROLE_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { Avatar, Badge, Card, Inline, Stack, Text } from '../Common';
import { ROLE_APPEARANCES } from './roles';

const MAX_LARGE_NAME_LENGTH = 40;

export function RoleBadge({ role }: { role: Role }): ReactNode {
  return <Badge label={ROLE_LABELS[role]} color={ROLE_APPEARANCES[role].color} />;
}

export function MemberCard({ member }: { member: Member }): ReactNode {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: 20, gap: 12 }}>
      <Avatar name={member.display_name} size={72} />
      <Stack gap={2} style={{ alignSelf: 'stretch' }}>
        <Text
          role="heading"
          size={member.display_name.length > MAX_LARGE_NAME_LENGTH ? 16 : 22}
          weight="bold"
          align="center"
        >
          {member.display_name}
        </Text>
        <Text size={14} color="textMuted" align="center" selectable>
          {member.email}
        </Text>
      </Stack>
      <Inline>
        <RoleBadge role={member.role} />
        {!member.active && <Badge label="Deactivated" icon="account-off-outline" color="error" />}
      </Inline>
    </Card>
  );
}
