import { toLocalCalendarDate } from '@throughline/domain/dates';
import { formatRelativeDate } from '@throughline/domain/format';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button, EmptyState, GroupItem, Section, Stack } from '../../components/Common';
import { Header, List, Screen } from '../../components/Layout';
import { NotificationRow } from '../../components/Notifications/NotificationRow';
import { PushPermissionCard } from '../../components/Notifications/PushPermissionCard';
import { useUnreadCountLabel } from '../../components/Notifications/useUnreadCountLabel';
import { useScope } from '../../hooks/useQueries';
import { useCurrentDate, useWrites } from '../../hooks/useSession';

const PAGE_SIZE = 40;

export function NotificationsScreen(): ReactNode {
  const writes = useWrites();
  const currentDate = useCurrentDate();
  const hasUnread = useUnreadCountLabel() !== null;
  const notifications = useScope('notification', {}, { pageSize: PAGE_SIZE });
  const notificationsByDate = groupBy(notifications.records, (notification) =>
    toLocalCalendarDate(new Date(notification.created_at)),
  );
  const rows = Object.entries(notificationsByDate).flatMap(([date, group]) =>
    group.map((notification, index) => ({
      notification,
      date,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );
  return (
    <Screen
      header={
        <Header title="Notifications">
          {hasUnread && (
            <Button label="Mark all read" variant="text" isCompact onPress={writes.markAllRead} />
          )}
        </Header>
      }
    >
      <List
        data={rows}
        status={notifications}
        gap={0}
        keyExtractor={({ notification }) => notification.id}
        onEndReached={notifications.loadNextPage}
        header={<PushPermissionCard />}
        renderItem={({ item: { notification, date, isFirst, isLast } }) => (
          <Stack style={isLast && { paddingBottom: 16 }}>
            {isFirst && <Section title={formatRelativeDate(date, currentDate)} />}
            <GroupItem isFirst={isFirst} isLast={isLast}>
              <NotificationRow notification={notification} />
            </GroupItem>
          </Stack>
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Assignments, mentions, comments, issue changes and reminders of due tasks will appear here."
          />
        }
      />
    </Screen>
  );
}
