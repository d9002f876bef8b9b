import { useNavigation } from '@react-navigation/native';
import type { Post } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { CommentThread } from '../../components/Comments/CommentThread';
import { Row, RowGroup } from '../../components/Common';
import { PostCard } from '../../components/Feed/PostCard';
import { Header, RecordScreen, Screen, ScrollContent } from '../../components/Layout';
import { useEntity } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';
import { ENTITY_ICONS } from '../../theme/appearances';

function PostDetail({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const initiative = useEntity('initiative', post.initiative_id);
  return (
    <Screen header={<Header title="Post" />}>
      <ScrollContent>
        <PostCard post={post} isDetail />
        {initiative && (
          <RowGroup>
            <Row
              icon={ENTITY_ICONS.initiative}
              title={initiative.name}
              titleSize={14}
              onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id })}
            />
          </RowGroup>
        )}
        <CommentThread targetType="post" targetId={post.id} />
      </ScrollContent>
    </Screen>
  );
}

export function PostDetailScreen({ route: { params } }: ScreenProps<'PostDetail'>): ReactNode {
  return (
    <RecordScreen entityName="post" id={params.postId}>
      {(post) => <PostDetail post={post} />}
    </RecordScreen>
  );
}
