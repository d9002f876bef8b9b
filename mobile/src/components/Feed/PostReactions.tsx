import type { Post } from '@throughline/domain/entities';
import { formatCount, formatNumber } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMember, useWrites } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { Icon, Inline, Text, Touchable } from '../Common';

/** The like button and the comment count. Without `onOpenComments` the count is not a control. */
export function PostReactions({ post, onOpenComments }: { post: Post; onOpenComments?(): void }): ReactNode {
  const writes = useWrites();
  const isLiked = post.liked_by_member_ids.includes(useCurrentMember().id);
  const likeColor = isLiked ? 'primary' : 'textMuted';
  const commentCountProps = {
    'aria-label': formatCount(post.comment_count, 'comment'),
    style: styles.reaction,
    children: (
      <>
        <Icon name="comment-outline" />
        <Text size={14} color="textMuted">
          {formatNumber(post.comment_count)}
        </Text>
      </>
    ),
  };
  return (
    <Inline gap={4} style={styles.row}>
      <Touchable
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(post.like_count, 'like')}`}
        onPress={() => writes.setLike(post.id, !isLiked)}
        style={styles.reaction}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={likeColor} />
        <Text size={14} color={likeColor}>
          {formatNumber(post.like_count)}
        </Text>
      </Touchable>
      {onOpenComments ? (
        <Touchable {...commentCountProps} onPress={onOpenComments} />
      ) : (
        <View {...commentCountProps} accessible role="img" />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -12, marginTop: -8, marginBottom: -10 },
  reaction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
  },
});
