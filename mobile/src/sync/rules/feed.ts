import type { Comment, Post } from '@throughline/domain/entities';
import { createValidationError } from '@throughline/domain/errors';
import { createNameIndex, findAmbiguousMention } from '@throughline/domain/mentions';
import { getEditedAt, getStatusSnapshot } from '@throughline/domain/posts';
import { maxBy } from 'es-toolkit';
import type { TableDraft } from '../TableDraft';
import type { LocalWrite, WriteRules } from './writeRules';

/** The server would accept an ambiguous name and notify nobody, so the app makes the author choose. */
function validateMentions({ tables }: TableDraft, { command, record }: LocalWrite<Post | Comment>): void {
  if (command.values.body === undefined) return;
  const mention = findAmbiguousMention(record, createNameIndex(Object.values(tables.member)));
  if (!mention) return;
  throw createValidationError({
    body: `Choose which ${record.body.slice(mention.start + 1, mention.end)} you mean`,
  });
}

function createStatusSnapshot({ tables }: TableDraft, post: Post): Partial<Post> {
  const initiative = tables.initiative[post.initiative_id ?? ''];
  if (post.kind !== 'status_update' || !initiative) return {};
  const earlierUpdates = Object.values(tables.post).filter(
    (other) => other.kind === 'status_update' && other.initiative_id === initiative.id,
  );
  return getStatusSnapshot(
    initiative,
    maxBy(earlierUpdates, (update) => Date.parse(update.created_at)),
  );
}

export const feedRules: WriteRules = {
  post: {
    validateWrite: validateMentions,
    deriveFields: (draft, { command, previous, record }) =>
      previous
        ? { edited_at: getEditedAt(previous, record, command.updatedAt) }
        : createStatusSnapshot(draft, record),
    applyEffects(draft, { previous, record }) {
      if (previous || record.kind !== 'status_update' || !record.initiative_id) return;
      draft.updateRecord('initiative', record.initiative_id, () => ({
        last_status_update_at: record.created_at,
      }));
    },
  },
  comment: {
    validateWrite: validateMentions,
    deriveFields: (_draft, { command, previous, record }) => ({
      edited_at: getEditedAt(previous, record, command.updatedAt),
    }),
  },
};
