import { DomainError } from '@throughline/domain/errors';
import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import type { Config } from '../config';
import type { Database } from '../database/connection';
import { verifyAccessToken } from '../http/authentication';
import { toDomainError } from '../http/errorHandler';
import { assertActiveSession } from '../modules/auth/tokens';
import { type EventBuffer, getMemberRoom, getOrganisationRoom } from './EventBuffer';
import { createRelay } from './relayAdapter';

async function getActiveMember(ownerDb: Database, userId: string): Promise<{ id: string; org_id: string }> {
  return ownerDb
    .selectFrom('members')
    .select(['id', 'org_id'])
    .where('user_id', '=', userId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => new DomainError('no_membership', 'the account has no active membership'));
}

/** Serves Socket.IO on the app's listener. Returns the function that publishes a committed transaction's events. */
export function attachSocketServer(app: FastifyInstance, config: Config): (events: EventBuffer) => void {
  const relay = createRelay(config.DATABASE_URL, app.log, () => io.local.emit('resync'));
  // Clients send nothing but their token.
  const io: Server = new Server(app.server, {
    adapter: relay.adapter,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 8192,
  });

  async function authenticateSocket(socket: Socket): Promise<void> {
    const claims = verifyAccessToken(app, String(socket.handshake.auth.token));
    await assertActiveSession(app.services.ownerDb, claims);
    socket.data = { claims, member: await getActiveMember(app.services.ownerDb, claims.sub) };
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error: unknown) => next(new Error(toDomainError(error).code)),
    );
  });
  io.on('connection', (socket) => {
    const { claims, member } = socket.data;
    void socket.join([getOrganisationRoom(member.org_id), getMemberRoom(member.id)]);
    const expiryTimer = setTimeout(() => socket.disconnect(true), claims.exp * 1000 - Date.now());
    socket.on('disconnect', () => clearTimeout(expiryTimer));
    // A deactivation between the handshake and the join found no socket in the member's room.
    authenticateSocket(socket).catch(() => socket.disconnect(true));
  });

  app.addHook('onReady', () => relay.listening);
  // Closing the transports, instead of disconnecting the sockets, makes clients reconnect to another process.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await relay.close();
  });

  return (events) => {
    for (const { event, rooms } of events.listDeliveries()) {
      io.to(rooms).emit(event.name, ...(event.payload ? [event.payload] : []));
    }
    for (const memberId of events.disconnectedMemberIds)
      io.in(getMemberRoom(memberId)).disconnectSockets(true);
  };
}
