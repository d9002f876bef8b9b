import { createNotFoundError } from '@throughline/domain/errors';
import type { Database } from '../../database/connection';
import type { MemberContext } from '../../services';

/** Returns the id of the new image. */
export async function insertImage(
  { db, organisation, actor, services }: MemberContext,
  content: Buffer,
): Promise<string> {
  const { id } = await db
    .insertInto('images')
    .values({
      org_id: organisation.id,
      uploaded_by: actor.id,
      content,
      created_at: services.clock.now().toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function getImageContent(db: Database, id: string): Promise<Buffer> {
  const { content } = await db
    .selectFrom('images')
    .select('content')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('image', id));
  return content;
}

export function lockImage(
  db: Database,
  id: string,
): Promise<{ uploaded_by: string; post_id: string | null }> {
  return db
    .selectFrom('images')
    .select(['uploaded_by', 'post_id'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('image', id));
}

export async function attachImage(db: Database, id: string, postId: string): Promise<void> {
  await db.updateTable('images').set({ post_id: postId }).where('id', '=', id).execute();
}

export async function deletePostImage(db: Database, postId: string): Promise<void> {
  await db.deleteFrom('images').where('post_id', '=', postId).execute();
}

export async function deleteUnattachedImages(db: Database, uploadedBefore: Date): Promise<void> {
  await db
    .deleteFrom('images')
    .where('post_id', 'is', null)
    .where('created_at', '<', uploadedBefore.toISOString())
    .execute();
}
