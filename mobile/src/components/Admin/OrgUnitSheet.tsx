import { type OrgUnit, orgUnitDefinition } from '@throughline/domain/entities';
import { listSubtreeIds } from '@throughline/domain/orgUnits';
import type { ReactNode } from 'react';
import { useEntities } from '../../hooks/useEntities';
import { useOrgUnitOptions } from '../../hooks/useOptions';
import { useZodForm } from '../../hooks/useZodForm';
import { FormSheet, SelectField, TextField } from '../Form';
import { useAdminWrites } from './useAdminWrites';

/** A stored unit, or, without `id`, the initial values of a new one. */
export type UnitDraft = Partial<Pick<OrgUnit, 'id' | 'name' | 'parent_id'>>;

export function OrgUnitSheet({ unit, onClose }: { unit: UnitDraft; onClose(): void }): ReactNode {
  const writes = useAdminWrites();
  const units = useEntities('org_unit');
  const subtreeIds = unit.id ? listSubtreeIds(units, unit.id) : [];
  const parentOptions = useOrgUnitOptions().filter(({ value }) => !subtreeIds.includes(value));
  const form = useZodForm({
    schema: orgUnitDefinition.createSchema,
    defaultValues: { name: unit.name ?? '', parent_id: unit.parent_id ?? null },
    onSubmit: (values, changes) =>
      unit.id ? writes.updateRecord('org_unit', unit.id, changes) : writes.createRecord('org_unit', values),
  });
  return (
    <FormSheet title={unit.id ? 'Edit org unit' : 'New org unit'} form={form} onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" autoFocus={!unit.id} />
      <SelectField
        control={form.control}
        name="parent_id"
        label="Part of"
        options={parentOptions}
        emptyLabel="Top level"
        hint={subtreeIds.length > 1 ? 'Its sub-units move with it.' : undefined}
      />
    </FormSheet>
  );
}
