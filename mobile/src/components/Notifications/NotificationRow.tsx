import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Notification } from '@throughline/domain/entities';
import { describeNotification } from '@throughline/domain/notifications';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import { getRecordRoute } from '../../navigation/recordRoutes';
import { colors, sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Avatar, Icon, Inline, Stack, Text, Touchable } from '../Common';

const AVATAR_SIZE = 36;

const KIND_ICONS: Record<Notification['kind'], IconName> = {
  assigned: 'account-arrow-left',
  mentioned: 'at',
  due_soon: 'clock-alert-outline',
  issue_changed: 'alert-circle',
  comment: 'comment',
};

function ActorAvatar({ name, icon }: { name: string | undefined; icon: IconName }): ReactNode {
  return (
    <Stack align="center" justify="center" style={styles.avatar}>
      {name ? (
        <>
          <Avatar name={name} size={AVATAR_SIZE} />
          <View style={styles.kindIcon}>
            <Icon name={icon} size={12} color="secondary" />
          </View>
        </>
      ) : (
        <Icon name={icon} color="warning" />
      )}
    </Stack>
  );
}

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const actorName = useEntity('member', notification.actor_id)?.display_name;
  const { title, body } = describeNotification(notification, actorName, useCurrentDate());
  const time = new Date(notification.created_at).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });

  async function openTarget(): Promise<void> {
    navigation.dispatch(
      CommonActions.navigate(...getRecordRoute(notification.target_type, notification.target_id)),
    );
    if (!notification.read)
      await writes.updateRecord('notification', notification.id, { read: true }, { isBackground: true });
  }

  return (
    <Touchable
      aria-label={`${notification.read ? '' : 'Unread: '}${title}, ${body}, ${time}`}
      onPress={openTarget}
      style={styles.row}
    >
      <ActorAvatar name={actorName} icon={KIND_ICONS[notification.kind]} />
      <Stack gap={2} grow>
        <Inline align="baseline">
          <Text size={14} weight={notification.read ? 'regular' : 'semibold'} grow>
            {title}
          </Text>
          <Text size={12} color={notification.read ? 'textMuted' : 'secondary'}>
            {time}
          </Text>
        </Inline>
        <Inline>
          <Stack gap={2} grow>
            {body.split('\n', 2).map((line, index) => (
              <Text key={index} size={14} color="textMuted" numberOfLines={2}>
                {line}
              </Text>
            ))}
          </Stack>
          <View style={[styles.dot, !notification.read && { backgroundColor: colors.primary }]} />
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: 12, paddingRight: sizes.pagePadding },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.background,
  },
  kindIcon: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 3,
    borderRadius: 9,
    backgroundColor: colors.background,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
