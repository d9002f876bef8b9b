import { useNavigation } from '@react-navigation/native';
import type { Post } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { colors, radii } from '../../theme';
import { Card, HealthBadge, Inline, Text, Touchable } from '../Common';
import { AuthorHeader } from './AuthorHeader';
import { MentionText } from './MentionText';
import { MessageMenu } from './MessageMenu';
import { Photo, photoStyles, usePostPhoto } from './Photo';
import { PostReactions } from './PostReactions';

const MAX_PREVIEW_LINE_COUNT = 8;

function StatusStrip({ post }: { post: Post }): ReactNode {
  const { progress, previous_progress: previousProgress } = post;
  const hasProgressChanged = previousProgress !== null && previousProgress !== progress;
  return (
    <Inline wrap justify="space-between" style={styles.statusStrip}>
      <Text size={14} weight="semibold">
        Status update
      </Text>
      <Inline>
        <Text size={14}>{hasProgressChanged ? `${previousProgress}% → ${progress}%` : `${progress}%`}</Text>
        <HealthBadge health={post.health} />
      </Inline>
    </Inline>
  );
}

/** With `isDetail` the card is the subject of its screen, and shows all the text. */
export function PostCard({ post, isDetail }: { post: Post; isDetail?: boolean }): ReactNode {
  const navigation = useNavigation();
  const initiative = useEntity('initiative', post.initiative_id);
  const photo = usePostPhoto(post);
  const params = { postId: post.id };
  const openPost = (): void => navigation.navigate('PostDetail', params);
  return (
    <Card testID="post">
      <AuthorHeader
        message={post}
        feedName={post.initiative_id ? initiative?.name : 'Everyone'}
        avatarSize={36}
      >
        <MessageMenu
          // Closes an open menu when a list recycles the card for another post.
          key={post.id}
          entityName="post"
          message={post}
          onEdit={() => navigation.navigate('PostEditor', params)}
        />
      </AuthorHeader>
      {post.kind === 'status_update' && <StatusStrip post={post} />}
      {isDetail ? (
        <MentionText message={post} selectable />
      ) : (
        <Touchable onPress={openPost} hitSlop={{ top: 22 }}>
          <MentionText message={post} numberOfLines={MAX_PREVIEW_LINE_COUNT} />
        </Touchable>
      )}
      {photo && (
        <Touchable
          aria-label="Open photo"
          onPress={() => navigation.navigate('PhotoViewer', params)}
          style={photoStyles.frame}
        >
          <Photo location={photo} />
        </Touchable>
      )}
      <PostReactions post={post} onOpenComments={isDetail ? undefined : openPost} />
    </Card>
  );
}

const styles = StyleSheet.create({
  statusStrip: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceElevated,
  },
});
