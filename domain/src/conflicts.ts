import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import type { FieldValues } from './entities';
import { readFieldPath } from './fieldPaths';
import { timestampSchema } from './fields';

/** Accepted beside the fields of a PATCH. */
export const writeMetadataSchema = z
  .object({ updated_at: timestampSchema, base_version: z.int().min(0) })
  .partial();
export type WriteMetadata = z.infer<typeof writeMetadataSchema>;

export interface FieldWrite {
  /** Epoch milliseconds at which the user made the write. */
  timestamp: number;
  member_id: string;
  version: number;
}

/** The last write of each field path. `CREATE_PATH` holds the create, which applies to every other path. */
export type FieldWrites = Record<string, FieldWrite>;
export const CREATE_PATH = '*';

interface ConflictResolution {
  /** The changes that win and differ from the stored value. */
  acceptedChanges: FieldValues;
  conflictingFields: string[];
  /** The field paths that each other member loses without having been seen by the writer. */
  overwrittenFieldsByMember: Map<string, string[]>;
  fieldWrites: FieldWrites;
}

/** Applies last-write-wins to each field path of `changes`. */
export function resolveFieldConflicts(options: {
  record: FieldValues;
  fieldWrites: FieldWrites;
  changes: FieldValues;
  write: FieldWrite;
  baseVersion: number | undefined;
}): ConflictResolution {
  const { record, fieldWrites, changes, write, baseVersion = Infinity } = options;
  const resolution: ConflictResolution = {
    acceptedChanges: {},
    conflictingFields: [],
    overwrittenFieldsByMember: new Map(),
    fieldWrites: { ...fieldWrites },
  };
  for (const [path, value] of Object.entries(changes)) {
    const lastWrite = fieldWrites[path] ?? fieldWrites[CREATE_PATH];
    const isChanged = !isEqual(readFieldPath(record, path), value);
    if (lastWrite && lastWrite.timestamp > write.timestamp) {
      if (isChanged) resolution.conflictingFields.push(path);
      continue;
    }
    resolution.fieldWrites[path] = write;
    if (!isChanged) continue;
    resolution.acceptedChanges[path] = value;
    if (lastWrite && lastWrite.member_id !== write.member_id && lastWrite.version > baseVersion) {
      const overwrittenFields = resolution.overwrittenFieldsByMember.get(lastWrite.member_id) ?? [];
      resolution.overwrittenFieldsByMember.set(lastWrite.member_id, [...overwrittenFields, path]);
    }
  }
  return resolution;
}
