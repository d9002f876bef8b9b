import type { AnyEntity, EntityName, Organisation, OverwriteNotice } from './entities';

/** What the server emits over Socket.IO, and returns to a writer that asks with `Prefer: return=events`. */
export type ServerEvent =
  | { name: `${EntityName}.changed`; payload: AnyEntity }
  | { name: `${EntityName}.deleted`; payload: { id: string } }
  | { name: 'organisation.changed'; payload: Organisation }
  | { name: 'write.overwritten'; payload: OverwriteNotice }
  | { name: 'resync'; payload?: undefined };

export const RETURN_EVENTS_PREFERENCE = 'return=events';

export interface WriteEnvelope<Result = unknown> {
  result: Result;
  events: ServerEvent[];
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
