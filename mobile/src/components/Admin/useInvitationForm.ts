import { createValidationError } from '@throughline/domain/errors';
import { formatCount } from '@throughline/domain/format';
import {
  type BulkInvitationResult,
  bulkInvitationSchema,
  parseEmailList,
} from '@throughline/domain/invitations';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { useSession } from '../../hooks/useSession';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';
import { showToast } from '../../utils/toast';

function findAddressError(text: string): string | undefined {
  const { emails, invalidEntries } = parseEmailList(text);
  if (invalidEntries.length > 0) return `Correct or remove: ${invalidEntries.join(', ')}`;
  return bulkInvitationSchema.shape.emails.safeParse(emails).error?.issues[0]?.message;
}

const formSchema = bulkInvitationSchema.omit({ emails: true }).extend({
  addresses: z.string().superRefine((text, context) => {
    const message = findAddressError(text);
    if (message) context.addIssue({ code: 'custom', message });
  }),
});

export function useInvitationForm(): ZodForm<z.infer<typeof formSchema>> {
  const session = useSession();
  return useZodForm({
    schema: formSchema,
    defaultValues: { addresses: '', role: 'member', org_unit_id: null },
    async onSubmit({ addresses, ...values }) {
      const { invited_emails: invitedEmails, skipped_emails: skippedEmails } =
        await session.sendOnlineWrite<BulkInvitationResult>({
          method: 'POST',
          url: '/invitations/bulk',
          data: { ...values, emails: parseEmailList(addresses).emails },
        });
      const skippedText = `${formatCount(skippedEmails.length, 'person has', 'people have')} already joined`;
      if (invitedEmails.length === 0)
        throw createValidationError({ addresses: `Nobody to invite: ${skippedText}` });
      const sentences = [
        `Invited ${formatCount(invitedEmails.length, 'person', 'people')}`,
        skippedEmails.length > 0 && skippedText,
      ];
      showToast(compact(sentences).join('; '), { tone: 'success' });
    },
  });
}
