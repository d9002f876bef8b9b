import type { Role } from '@throughline/domain/entities';

/** `[name, parent name]`, parents first. */
export const ORG_UNITS: [string, string?][] = [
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
