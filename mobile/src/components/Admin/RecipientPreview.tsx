import { formatCount, formatNumber } from '@throughline/domain/format';
import { parseEmailList } from '@throughline/domain/invitations';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useEntities } from '../../hooks/useEntities';
import { Notice, Section } from '../Common';

const PREVIEW_EMAIL_COUNT = 10;

/** Shows which addresses were recognised in the typed or pasted `addresses`. */
export function RecipientPreview({ addresses }: { addresses: string }): ReactNode {
  const memberEmails = new Set(useEntities('member').flatMap(({ active, email }) => (active ? email : [])));
  const { emails } = parseEmailList(addresses);
  const [skippedEmails, newEmails] = partition(emails, (email) => memberEmails.has(email));
  const hiddenCount = newEmails.length - PREVIEW_EMAIL_COUNT;
  if (emails.length === 0) return null;
  return (
    <Section title="Will be invited" detail={formatNumber(newEmails.length)}>
      {newEmails.slice(0, PREVIEW_EMAIL_COUNT).map((email) => (
        <Notice key={email} icon="email-outline" color="secondary" text={email} />
      ))}
      {hiddenCount > 0 && <Notice icon="plus" color="secondary" text={`${formatNumber(hiddenCount)} more`} />}
      {skippedEmails.length > 0 && (
        <Notice
          icon="account-check-outline"
          text={`Skipping ${formatCount(skippedEmails.length, 'person who has', 'people who have')} already joined`}
        />
      )}
    </Section>
  );
}
