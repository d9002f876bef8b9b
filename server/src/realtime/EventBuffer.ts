import type { ServerEvent } from '@throughline/domain/events';

export function getOrganisationRoom(orgId: string): string {
  return `org:${orgId}`;
}

export function getMemberRoom(memberId: string): string {
  return `member:${memberId}`;
}

/** Collects the events of one transaction. A later event with the same name and record replaces the earlier. */
export class EventBuffer {
  /** Members whose sockets are closed after commit. */
  readonly disconnectedMemberIds = new Set<string>();
  private readonly entries = new Map<string, { event: ServerEvent; memberIds?: readonly string[] }>();

  constructor(private readonly orgId: string) {}

  /** Without `memberIds` the event goes to the whole organisation. */
  addEvent(event: ServerEvent, memberIds?: readonly string[]): void {
    // Socket.IO treats an empty room list as every socket.
    if (memberIds?.length === 0) return;
    this.entries.set(`${event.name}:${event.payload?.id}`, { event, memberIds });
  }

  findPayload(eventName: ServerEvent['name'], id: string): unknown {
    return this.entries.get(`${eventName}:${id}`)?.event.payload;
  }

  listDeliveries(): { event: ServerEvent; rooms: string[] }[] {
    return [...this.entries.values()].map(({ event, memberIds }) => ({
      event,
      rooms: memberIds?.map(getMemberRoom) ?? [getOrganisationRoom(this.orgId)],
    }));
  }

  listEventsForMember(memberId: string): ServerEvent[] {
    return [...this.entries.values()]
      .filter(({ memberIds }) => memberIds?.includes(memberId) ?? true)
      .map(({ event }) => event);
  }
}
