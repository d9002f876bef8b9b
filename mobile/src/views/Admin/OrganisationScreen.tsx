import { organisationSettingsSchema, type Plan } from '@throughline/domain/entities';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ConnectionNotice } from '../../components/Account/ConnectionNotice';
import { useOrganisationOptions } from '../../components/Admin/organisationOptions';
import { PlanBadge } from '../../components/Admin/PlanBadge';
import { Inline, Notice } from '../../components/Common';
import { EditorScreen, FieldFrame, SelectField, TextField } from '../../components/Form';
import { useOrganisation, useSession } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';

// The server validates the time zone: a device's own zone database may lack one that the server lists.
const formSchema = organisationSettingsSchema.extend({ time_zone: z.string() });

const PLAN_HINTS: Record<Plan, string> = {
  full: 'Your company subscription is active.',
  limited:
    'Everyone can read, and nobody can make changes. Ask whoever runs Throughline for your company to renew the subscription.',
};

export function OrganisationScreen(): ReactNode {
  const session = useSession();
  const organisation = useOrganisation();
  const options = useOrganisationOptions();
  const form = useZodForm({
    schema: formSchema,
    defaultValues: pick(organisation, ['name', 'time_zone', 'currency']),
    onSubmit: (_values, data) => session.sendOnlineWrite({ method: 'PATCH', url: '/organisation', data }),
  });
  const { control } = form;
  return (
    <EditorScreen title="Organisation" form={form}>
      <ConnectionNotice />
      <TextField control={control} name="name" label="Name" />
      <SelectField
        control={control}
        name="time_zone"
        label="Time zone"
        hint="Sets when a day ends for initiative health, and when reminders go out."
        options={options.timeZones}
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="Used for budgets and spend. Changing it does not convert existing amounts."
        options={options.currencies}
      />
      {options.errorMessage ? (
        <Notice icon="cloud-off-outline" text="Other time zones and currencies could not be loaded." />
      ) : null}
      <FieldFrame label="Plan" hint={PLAN_HINTS[organisation.plan]}>
        <Inline>
          <PlanBadge plan={organisation.plan} />
        </Inline>
      </FieldFrame>
    </EditorScreen>
  );
}
