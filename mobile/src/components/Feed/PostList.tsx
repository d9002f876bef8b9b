import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScope } from '../../hooks/useQueries';
import { useCurrentMember } from '../../hooks/useSession';
import { radii, shadows } from '../../theme';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Button, EmptyState } from '../Common';
import { List } from '../Layout';
import { PostCard } from './PostCard';
import { PostPrompt } from './PostPrompt';

const PAGE_SIZE = 20;
/** Up to this scroll offset the list counts as being at its top. */
const MAX_TOP_OFFSET = 16;

/** The feed of an initiative, or of the whole organisation. */
export function PostList({ initiativeId }: { initiativeId?: string }): ReactNode {
  const scope = useScope('post', { initiative_id: initiativeId }, { pageSize: PAGE_SIZE });
  const member = useCurrentMember();
  const listRef = useRef<FlashListRef<Post>>(null);
  // Set while the list is scrolled. Later posts by others are withheld, because inserting them would move the content.
  const [maxCreatedAt, setMaxCreatedAt] = useState<string>();
  const posts = scope.records.filter(
    (post) => !maxCreatedAt || post.created_at <= maxCreatedAt || post.author_id === member.id,
  );
  const newPostCount = scope.records.length - posts.length;
  return (
    <View style={styles.fill}>
      <List
        ref={listRef}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PostCard post={item} />}
        status={scope}
        header={<PostPrompt initiativeId={initiativeId} />}
        emptyState={
          <EmptyState
            icon={ENTITY_ICONS.post}
            title="No posts yet"
            message="Share the first update. Type @ and a name to bring a colleague in."
          />
        }
        onEndReached={scope.loadNextPage}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setMaxCreatedAt(
            nativeEvent.contentOffset.y > MAX_TOP_OFFSET ? (maxCreatedAt ?? posts[0]?.created_at) : undefined,
          )
        }
      />
      {newPostCount > 0 && (
        <View style={styles.newPostsButton}>
          <Button
            isCompact
            icon="arrow-up"
            label={formatCount(newPostCount, 'new post')}
            onPress={() => listRef.current?.scrollToTop({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  newPostsButton: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
