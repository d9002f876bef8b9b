import type { ReactNode } from 'react';
import { PostList } from '../../components/Feed/PostList';
import { Screen, TabHeader } from '../../components/Layout';

export function FeedScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Feed" />}>
      <PostList />
    </Screen>
  );
}
