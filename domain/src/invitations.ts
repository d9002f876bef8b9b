import { partition, uniq } from 'es-toolkit';
import { z } from 'zod';
import { ROLES } from './entities';
import { emailSchema, idSchema } from './fields';

export const INVITATION_LIFETIME_DAYS = 7;
const MAX_INVITATIONS_PER_REQUEST = 200;

export const bulkInvitationSchema = z.strictObject({
  emails: z
    .array(emailSchema)
    .min(1, 'Enter at least one e-mail address')
    .max(MAX_INVITATIONS_PER_REQUEST, `Invite at most ${MAX_INVITATIONS_PER_REQUEST} people at a time`),
  role: z.enum(ROLES),
  org_unit_id: idSchema.nullable().optional(),
});
export type BulkInvitation = z.infer<typeof bulkInvitationSchema>;

export const bulkInvitationResultSchema = z.strictObject({
  invited_emails: z.array(emailSchema),
  /** Addresses of active members, which get no invitation. */
  skipped_emails: z.array(emailSchema),
});
export type BulkInvitationResult = z.infer<typeof bulkInvitationResultSchema>;

const WORD_SEPARATOR_PATTERN = /[\s,;:<>()[\]"“”„|，；\u200b-\u200f\u202a-\u202e]+/;

/** Returns the words of one list entry that are, or were probably meant as, e-mail addresses. */
function listAddressCandidates(entry: string): string[] {
  const words = entry.split(WORD_SEPARATOR_PATTERN).map((word) => word.replace(/^['•]|'?[.!?]?$/g, ''));
  const addresses = words.filter((word) => word.includes('@'));
  // Beside an address, a word with an inner dot is a display name; alone, it is an address without its @.
  return addresses.length > 0 ? addresses : words.filter((word) => /\w\.\w{2}/.test(word));
}

/**
 * Extracts addresses from pasted text: a recipient line with display names, spreadsheet rows or a list.
 * `invalidEntries` holds the mistyped addresses, so that none is dropped silently.
 */
export function parseEmailList(text: string): { emails: string[]; invalidEntries: string[] } {
  const entries = text
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .split(/[\n,;]/);
  const candidates = uniq(entries.flatMap(listAddressCandidates));
  const [emails, invalidEntries] = partition(candidates, (word) => emailSchema.safeParse(word).success);
  return { emails, invalidEntries };
}
