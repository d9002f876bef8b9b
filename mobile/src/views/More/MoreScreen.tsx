import { useNavigation } from '@react-navigation/native';
import { ROLE_LABELS } from '@throughline/domain/labels';
import { hasRole } from '@throughline/domain/permissions';
import type { ReactNode } from 'react';
import { Avatar, Badge, Card, Inline, Row, RowGroup, Stack, Text } from '../../components/Common';
import { Screen, ScrollContent, TabHeader } from '../../components/Layout';
import { UnreadBadge } from '../../components/Notifications/UnreadBadge';
import { useAppSelector, useCurrentMember, useOrganisation } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { ENTITY_ICONS } from '../../theme/appearances';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const organisation = useOrganisation();
  const signOut = useSignOut();
  const failedCount = useAppSelector((state) => state.queue.failed.length);
  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent>
        <Card>
          <Inline gap={16}>
            <Avatar name={member.display_name} size={56} />
            <Stack gap={2} grow>
              <Text size={18} weight="bold" numberOfLines={2}>
                {member.display_name}
              </Text>
              <Text
                size={14}
                color="textMuted"
                numberOfLines={2}
              >{`${ROLE_LABELS[member.role]} · ${organisation.name}`}</Text>
            </Stack>
          </Inline>
        </Card>
        <RowGroup>
          {hasRole(member, 'member') && (
            <Row
              icon="calendar-clock"
              iconColor="secondary"
              title="Timesheet"
              onPress={() => navigation.navigate('Timesheet')}
            />
          )}
          <Row
            icon="bell-outline"
            iconColor="secondary"
            title="Notifications"
            badge={<UnreadBadge />}
            onPress={() => navigation.navigate('Notifications')}
          />
          <Row
            icon={ENTITY_ICONS.issue}
            iconColor="secondary"
            title="Issues"
            onPress={() => navigation.navigate('Issues')}
          />
          <Row
            icon="cloud-alert-outline"
            iconColor={failedCount > 0 ? 'error' : 'secondary'}
            title="Not saved"
            badge={failedCount > 0 && <Badge label={String(failedCount)} color="error" />}
            onPress={() => navigation.navigate('NotSaved')}
          />
        </RowGroup>
        <RowGroup>
          {hasRole(member, 'admin') && (
            <Row
              icon="shield-account-outline"
              iconColor="secondary"
              title="Admin"
              onPress={() => navigation.navigate('Admin')}
            />
          )}
          <Row
            icon="account-outline"
            iconColor="secondary"
            title="Profile"
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="logout"
            iconColor="error"
            title="Sign out"
            titleColor="error"
            trailing={null}
            onPress={signOut}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
