import type { Post } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/Common';
import { Photo, usePostPhoto } from '../../components/Feed/Photo';
import { ZoomableView } from '../../components/Feed/ZoomableView';
import { Header, RecordScreen, Screen } from '../../components/Layout';
import { useEntity } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routes';

function PhotoViewer({ post }: { post: Post }): ReactNode {
  const author = useEntity('member', post.author_id);
  const photo = usePostPhoto(post);
  return (
    <Screen header={<Header title="Photo" subtitle={author?.display_name} />}>
      {photo ? (
        <ZoomableView>
          <Photo location={photo} contentFit="contain" />
        </ZoomableView>
      ) : (
        <EmptyState icon="image-off-outline" title="This photo was removed" />
      )}
    </Screen>
  );
}

export function PhotoViewerScreen({ route: { params } }: ScreenProps<'PhotoViewer'>): ReactNode {
  return (
    <RecordScreen entityName="post" id={params.postId}>
      {(post) => <PhotoViewer post={post} />}
    </RecordScreen>
  );
}
