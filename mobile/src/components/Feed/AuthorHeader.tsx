import type { Comment, Post } from '@throughline/domain/entities';
import { formatElapsedTime } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useEntity, useIsPending } from '../../hooks/useEntities';
import { useNow } from '../../hooks/useNow';
import { Inline, MemberAvatar, PendingBadge, Stack, Text } from '../Common';

interface AuthorHeaderProps {
  message: Post | Comment;
  /** Names the feed of a post. */
  feedName?: string;
  avatarSize: number;
  /** The action menu. */
  children: ReactNode;
}

export function AuthorHeader({ message, feedName, avatarSize, children }: AuthorHeaderProps): ReactNode {
  const author = useEntity('member', message.author_id);
  const elapsedTime = formatElapsedTime(message.created_at, useNow());
  const isPending = useIsPending(message.id);
  return (
    <Inline>
      <MemberAvatar memberId={message.author_id} size={avatarSize} />
      <Stack gap={0} grow>
        <Text size={14} weight="semibold" numberOfLines={1}>
          {author?.display_name}
        </Text>
        <Inline gap={4}>
          {feedName ? (
            <Text size={12} color="textMuted" numberOfLines={1}>
              {feedName}
            </Text>
          ) : null}
          {!isPending && (
            <Text size={12} color="textMuted" numberOfLines={1} style={{ flexShrink: 0, maxWidth: '100%' }}>
              {feedName ? `· ${elapsedTime}` : elapsedTime}
              {message.edited_at ? ' · edited' : ''}
            </Text>
          )}
        </Inline>
      </Stack>
      <PendingBadge id={message.id} />
      {children}
    </Inline>
  );
}
