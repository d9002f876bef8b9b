import type { Role } from '@throughline/domain/entities';
import { updateRows } from '@throughline/server/resources/repository';
import type { SampleWriter } from './SampleWriter';

/** The day on which the admin set the organisation up. */
export const SETUP_DAY = -400;

/** `[name, parent name]`, parents first. */
const ORG_UNITS: [string, string?][] = [
  ['Operations'],
  ['Procurement', 'Operations'],
  ['Logistics', 'Operations'],
  ['Production', 'Operations'],
  ['Sales'],
  ['Nordics', 'Sales'],
  ['Customer service', 'Sales'],
  ['Finance'],
  ['IT'],
  ['People'],
];

/** `[display name, role, org unit]`. First names are unique, and identify members in the other sample files. */
export const MEMBERS: [string, Role, string?][] = [
  ['Hannah Lind', 'admin', 'Finance'],
  ['Maria Costa', 'viewer'],
  ['Victor Hale', 'viewer', 'Finance'],
  ['Ingrid Solberg', 'viewer', 'Sales'],
  ['Priya Nair', 'leader', 'Operations'],
  ['Jonas Weber', 'leader', 'IT'],
  ['Lena Sato', 'leader', 'Sales'],
  ['Omar Haddad', 'leader', 'Production'],
  ['Chloé Martin', 'leader', 'People'],
  ['Peter Kovac', 'member', 'Procurement'],
  ['Alex Morgan', 'member', 'Procurement'],
  ['Tomás Ruiz', 'member', 'Procurement'],
  ['Nadia Petrova', 'member', 'Finance'],
  ['Felix Braun', 'member', 'IT'],
  ['Grace Okafor', 'member', 'IT'],
  ['Mei Chen', 'member', 'IT'],
  ['Søren Dahl', 'member', 'Nordics'],
  ['Elin Berg', 'member', 'Nordics'],
  ['Ravi Menon', 'member', 'Logistics'],
  ['Zoë Clarke', 'member', 'Customer service'],
  ['Daniel Novak', 'member', 'Production'],
  ['Aisha Bello', 'member', 'People'],
  ['Luca Romano', 'member', 'Sales'],
  ['Katrin Vogel', 'member', 'Finance'],
  ['Yusuf Demir', 'member', 'Logistics'],
  ['Beatriz Lima', 'member', 'Production'],
];

export function seedPeople(writer: SampleWriter): void {
  const findUnitId = (name?: string): string | null => (name ? writer.getId('org_unit', name) : null);
  for (const [name, parentName] of ORG_UNITS) {
    writer.enqueueCreate(['Hannah', SETUP_DAY], 'org_unit', { name, parent_id: findUnitId(parentName) });
  }
  for (const [index, [displayName, , unitName]] of MEMBERS.entries()) {
    writer.enqueueWrite([displayName.replace(/ .*/, ''), SETUP_DAY + index * 3], (context) =>
      updateRows(
        context,
        'member',
        { id: context.actor.id },
        { org_unit_id: findUnitId(unitName), created_at: context.services.clock.now().toISOString() },
      ),
    );
  }
  writer.enqueueUpdate(['Hannah', -45], 'member', writer.getMember('Peter').id, { active: false });
  writer.enqueueCreate(['Hannah', -2], 'invitation', {
    email: 'noor.rahman@meridian.example',
    role: 'member',
    org_unit_id: findUnitId('Procurement'),
  });
}
