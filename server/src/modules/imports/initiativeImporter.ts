import { type Initiative, initiativeDefinition } from '@throughline/domain/entities';
import { applyFieldPaths } from '@throughline/domain/fieldPaths';
import { parseInput } from '@throughline/domain/fields';
import { assertDateOrder } from '@throughline/domain/initiatives';
import { INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { countBy } from 'es-toolkit';
import { findRecords } from '../../resources/repository';
import { assertWritePermitted } from '../../resources/service';
import type { MemberContext } from '../../services';
import { createNotifications } from '../notifications/service';
import { dateReader, numberReader, textReader } from './cellReaders';
import type { Importer, ImportField } from './importer';
import { createUnitMatcher } from './matching';
import {
  createLookupReader,
  createMemberReader,
  createStatusReader,
  toImportField,
} from './referenceReaders';
import { findVisibleCustomFields, insertRecords } from './repository';
import { COLUMN_ALIASES, INITIATIVE_STATUS_ALIASES } from './vocabulary';

async function listInitiativeFields(context: MemberContext): Promise<ImportField[]> {
  const aliases = COLUMN_ALIASES;
  const { currency } = context.organisation;
  const symbol = (0)
    .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .replace(/[\d.]/g, '');
  const budgetAliases = [`budget ${symbol}`, `budget in ${currency}`, ...aliases.budget];
  const statusReader = createStatusReader(INITIATIVE_STATUS_LABELS, INITIATIVE_STATUS_ALIASES, 'draft');
  const ownerReader = createMemberReader(await findRecords(context, 'member', {}), {
    minimumRole: 'leader',
    fallback: 'You become the owner.',
  });
  const matchUnit = createUnitMatcher(await findRecords(context, 'org_unit', {}));
  const unitReader = createLookupReader((text) => matchUnit(text).map(({ id }) => id), {
    noun: 'org unit',
    fallback: 'The initiative is imported without one.',
  });
  return [
    { field: 'name', label: 'Name', aliases: aliases.initiativeName, reader: textReader, isRequired: true },
    { field: 'description', label: 'Description', aliases: aliases.description, reader: textReader },
    { field: 'status', label: 'Status', aliases: aliases.status, reader: statusReader },
    { field: 'owner_id', label: 'Owner', aliases: aliases.owner, reader: ownerReader },
    { field: 'org_unit_id', label: 'Org unit', aliases: aliases.orgUnit, reader: unitReader },
    {
      field: 'start_date',
      label: 'Start date',
      aliases: aliases.startDate,
      reader: dateReader,
      isRequired: true,
    },
    { field: 'end_date', label: 'End date', aliases: aliases.endDate, reader: dateReader, isRequired: true },
    { field: 'budget', label: `Budget (${currency})`, aliases: budgetAliases, reader: numberReader },
    ...(await findVisibleCustomFields(context, 'initiative')).map(toImportField),
  ];
}

export async function createInitiativeImporter(context: MemberContext): Promise<Importer> {
  await assertWritePermitted(context, 'initiative', 'create', {});
  return {
    entityName: 'initiative',
    fields: await listInitiativeFields(context),
    existingRecords: await findRecords(context, 'initiative', {}),
    distinguishingFields: ['description', 'org_unit_id', 'start_date', 'end_date'],

    createInput(values) {
      const input = parseInput(initiativeDefinition.createSchema, applyFieldPaths({}, values));
      assertDateOrder(input);
      return { owner_id: context.actor.id, ...input };
    },

    async writeRecords(inputs) {
      const initiatives = inputs as Pick<Initiative, 'id' | 'name' | 'owner_id'>[];
      await insertRecords(context, 'initiative', initiatives);
      const initiativeCounts = countBy(initiatives, (initiative) => initiative.owner_id);
      // createNotifications keeps the first draft of each owner.
      await createNotifications(
        context,
        initiatives.map(({ id, name, owner_id: ownerId }) => ({
          kind: 'assigned',
          recipientIds: [ownerId],
          target_type: 'initiative',
          target_id: id,
          target_title: name,
          details: { initiative_count: initiativeCounts[ownerId] ?? 1 },
        })),
      );
    },
  };
}
