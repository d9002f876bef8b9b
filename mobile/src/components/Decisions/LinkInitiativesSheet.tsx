import { joinDetails } from '@throughline/domain/format';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { difference, partition, union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useEntities, useTable } from '../../hooks/useEntities';
import { useWrites } from '../../hooks/useSession';
import { sortOptions } from '../../utils/options';
import { MultiSelectSheet } from '../Common';

interface LinkInitiativesSheetProps {
  decisionId: string;
  linkedIds: readonly string[];
  onClose(): void;
}

export function LinkInitiativesSheet({
  decisionId,
  linkedIds,
  onClose,
}: LinkInitiativesSheetProps): ReactNode {
  const writes = useWrites();
  const membersById = useTable('member');
  const [initialIds] = useState(linkedIds);
  const options = sortOptions(
    useEntities('initiative').map(({ id, name, status, owner_id: ownerId }) => ({
      value: id,
      label: name,
      description: joinDetails([INITIATIVE_STATUS_LABELS[status], membersById[ownerId]?.display_name]),
    })),
  );

  /** Applies only the user's own changes, so links that others edited while the sheet was open are kept. */
  async function saveLinks(selectedIds: string[]): Promise<void> {
    const keptIds = difference(linkedIds, difference(initialIds, selectedIds));
    const newIds = union(keptIds, difference(selectedIds, initialIds));
    if (xor(newIds, linkedIds).length > 0)
      await writes.updateRecord('decision', decisionId, { initiative_ids: newIds });
  }

  return (
    <MultiSelectSheet
      title="Link initiatives"
      subtitle="Tick those that carry out this decision."
      options={partition(options, ({ value }) => initialIds.includes(value)).flat()}
      values={initialIds}
      submitLabel="Save"
      onSubmit={saveLinks}
      onClose={onClose}
    />
  );
}
