import { useScope } from '../../hooks/useQueries';

const MAX_DISPLAYED_COUNT = 99;

/** Returns the number of unread notifications as badge text, such as "3" or "99+", or null for none. */
export function useUnreadCountLabel(): string | null {
  const unreadCount = useScope('notification', { read: false }, { pageSize: MAX_DISPLAYED_COUNT + 1 }).records
    .length;
  if (unreadCount === 0) return null;
  return unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(unreadCount);
}
