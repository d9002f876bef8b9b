import type { Initiative } from '@throughline/domain/entities';
import { bodySchema, idListSchema } from '@throughline/domain/fields';
import type { StatusChanges } from '@throughline/domain/initiativeReports';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { HealthBadge, Inline, Notice, ProgressBar, Skeleton, Stack, Text } from '../../components/Common';
import { MentionField } from '../../components/Feed/MentionField';
import { EditorScreen } from '../../components/Form';
import { createStatusUpdateDraft } from '../../components/Initiative/statusUpdateDraft';
import { useHealthReasons } from '../../components/Initiative/useHealthReasons';
import { RecordScreen } from '../../components/Layout';
import { useReport } from '../../hooks/useQueries';
import { useIsOnline, useWrites } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

const formSchema = z.object({ body: bodySchema, mentioned_member_ids: idListSchema });

function StatusUpdateForm({ initiative }: { initiative: Initiative }): ReactNode {
  const writes = useWrites();
  const isOnline = useIsOnline();
  const period = initiative.last_status_update_at ? 'since the last update' : 'so far';
  const reasons = useHealthReasons([initiative]).map(({ text }) => text);
  const { data, isLoading } = useReport<StatusChanges>(
    `/initiatives/${initiative.id}/status-changes`,
    {},
    [],
  );
  const draft = createStatusUpdateDraft(initiative, reasons, data);
  const form = useZodForm({
    schema: formSchema,
    defaultValues: { body: draft, mentioned_member_ids: [] },
    onSubmit: (values) =>
      writes.createRecord('post', { ...values, initiative_id: initiative.id, kind: 'status_update' }),
  });
  const { isDirty } = useFormState({ control: form.control });
  // The text follows newly loaded figures until the author edits it.
  const applyDraft = useEffectEvent((body: string) => {
    if (!isDirty) form.reset({ body, mentioned_member_ids: [] });
  });
  useEffect(() => applyDraft(draft), [draft]);

  return (
    <EditorScreen title="Status update" form={form} submitLabel="Post">
      <Stack>
        <Inline>
          <Text weight="semibold" numberOfLines={2} grow>
            {initiative.name}
          </Text>
          <HealthBadge health={initiative.health} />
        </Inline>
        <ProgressBar percent={initiative.progress} />
      </Stack>
      <Notice
        text={
          isOnline
            ? `This draft lists what changed ${period}. Add what it means and what you need.`
            : 'You are offline, so this draft may leave out recent changes.'
        }
      />
      {isLoading ? (
        <Skeleton cardCount={1} />
      ) : (
        <MentionField control={form.control} label="Update" style={{ minHeight: 320 }} />
      )}
    </EditorScreen>
  );
}

export function StatusUpdateEditorScreen({ route }: ScreenProps<'StatusUpdateEditor'>): ReactNode {
  return (
    <RecordScreen isEditor entityName="initiative" id={route.params.initiativeId}>
      {(initiative) => <StatusUpdateForm initiative={initiative} />}
    </RecordScreen>
  );
}
