import type { Member, Post } from '@throughline/domain/entities';
import type { Database } from '../../database/connection';

export function listMemberNames(db: Database): Promise<Pick<Member, 'id' | 'display_name' | 'active'>[]> {
  return db.selectFrom('members').select(['id', 'display_name', 'active']).execute();
}

export function findLatestStatusUpdate(
  db: Database,
  initiativeId: string,
): Promise<Pick<Post, 'progress'> | undefined> {
  return db
    .selectFrom('posts')
    .select('progress')
    .where('initiative_id', '=', initiativeId)
    .where('kind', '=', 'status_update')
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}
