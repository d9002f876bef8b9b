import { getRecordTitle, type Post } from '@throughline/domain/entities';
import { createValidationError } from '@throughline/domain/errors';
import { getLikes, getStatusSnapshot } from '@throughline/domain/posts';
import { getRecord, updateRows } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import { lockRecord } from '../../resources/service';
import type { MemberContext } from '../../services';
import { replacePostImage } from '../images/service';
import { refreshInitiativeSummaries } from '../initiatives/repository';
import { redactPost } from '../notifications/repository';
import { createNotifications } from '../notifications/service';
import { createMentionDraft, deriveMessageFields } from './messages';
import { findLatestStatusUpdate } from './repository';

async function createStatusSnapshot(context: MemberContext, post: Post): Promise<Partial<Post>> {
  if (!post.initiative_id) {
    throw createValidationError({ initiative_id: 'Choose the initiative that this status update is about' });
  }
  return getStatusSnapshot(
    await getRecord(context, 'initiative', post.initiative_id),
    await findLatestStatusUpdate(context.db, post.initiative_id),
  );
}

export const postResource: Resource<'post'> = {
  async prepareWrite(context, write) {
    const isNewStatusUpdate = !write.previous && write.record.kind === 'status_update';
    return {
      ...(await deriveMessageFields(context, write)),
      ...(isNewStatusUpdate && (await createStatusSnapshot(context, write.record))),
    };
  },

  async afterWrite(context, write) {
    const { previous, current, record: post } = write;
    if (post.kind === 'status_update' && post.initiative_id) {
      await refreshInitiativeSummaries(context, [post.initiative_id]);
    }
    // The foreign key deletes the image of a deleted post.
    if (!current) return redactPost(context, post.id);
    if (post.image_path !== (previous?.image_path ?? null)) await replacePostImage(context, post);
    await createNotifications(context, [
      createMentionDraft(write, {
        target_type: 'post',
        target_id: post.id,
        target_title: getRecordTitle('post', post),
      }),
    ]);
  },
};

export async function setLike(context: MemberContext, postId: string, isLiked: boolean): Promise<Post> {
  const { record: post } = await lockRecord(context, 'post', postId);
  const likes = getLikes(post, context.actor.id, isLiked);
  if (likes.like_count === post.like_count) return post;
  const [updatedPost = post] = await updateRows(context, 'post', { id: postId }, likes);
  return updatedPost;
}
