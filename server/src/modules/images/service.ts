import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import type { Post } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import type { Job } from '../../jobs/job';
import type { MemberContext } from '../../services';
import { reencodeImage } from './encoding';
import { attachImage, deletePostImage, deleteUnattachedImages, insertImage, lockImage } from './repository';

const IMAGE_PATH_PREFIX = '/images/';
/** A device can lose its connection between the upload and the post, and stay offline for weeks. */
const UNATTACHED_RETENTION_DAYS = 30;

export async function storeImage(context: MemberContext, upload: Buffer): Promise<{ image_path: string }> {
  return { image_path: IMAGE_PATH_PREFIX + (await insertImage(context, await reencodeImage(upload))) };
}

/** Deletes the post's previous image and attaches `image_path`, which must be an unused upload of the actor. */
export async function replacePostImage({ db, actor }: MemberContext, post: Post): Promise<void> {
  await deletePostImage(db, post.id);
  if (!post.image_path) return;
  const imageId = post.image_path.slice(IMAGE_PATH_PREFIX.length);
  const image = await lockImage(db, imageId);
  if (image.uploaded_by !== actor.id || image.post_id) {
    throw new DomainError(
      'invalid_reference',
      `image_path ${post.image_path} was uploaded by another member or belongs to another post`,
      { entity_type: 'image' },
    );
  }
  await attachImage(db, imageId, post.id);
}

export const deleteUnattachedImagesJob: Job = {
  name: 'delete_unattached_images',
  schedule: '43 3 * * *',
  run: ({ ownerDb, clock }) =>
    deleteUnattachedImages(
      ownerDb,
      new Date(clock.now().getTime() - UNATTACHED_RETENTION_DAYS * MILLISECONDS_PER_DAY),
    ),
};
