import {
  type Changes,
  type CreateInput,
  type EntityName,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { useSession } from '../../hooks/useSession';

interface AdminWrites {
  createRecord<Name extends EntityName>(entityName: Name, values: CreateInput<Name>): Promise<unknown>;
  updateRecord<Name extends EntityName>(
    entityName: Name,
    id: string,
    changes: Changes<Name>,
  ): Promise<unknown>;
  deleteRecord(entityName: EntityName, id: string): Promise<unknown>;
}

function getPath(entityName: EntityName): string {
  return getEntityDefinition(entityName).path;
}

/** The online-only counterpart of `useWrites`: each call resolves once the server has committed. */
export function useAdminWrites(): AdminWrites {
  const session = useSession();
  return {
    createRecord: (entityName, data) =>
      session.sendOnlineWrite({ method: 'POST', url: getPath(entityName), data }),
    updateRecord: (entityName, id, data) =>
      session.sendOnlineWrite({ method: 'PATCH', url: `${getPath(entityName)}/${id}`, data }),
    deleteRecord: (entityName, id) =>
      session.sendOnlineWrite({ method: 'DELETE', url: `${getPath(entityName)}/${id}` }),
  };
}
