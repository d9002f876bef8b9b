import { createNameIndex, findMentions, type Message } from '@throughline/domain/mentions';
import { Fragment, type ReactNode } from 'react';
import { useTable } from '../../hooks/useEntities';
import { Text, type TextProps } from '../Common';

/** The body of a post or comment, with the names of the mentioned members highlighted. */
export function MentionText({ message, ...textProps }: TextProps & { message: Message }): ReactNode {
  const { body, mentioned_member_ids: memberIds } = message;
  const members = useTable('member');
  const mentions = findMentions(message, createNameIndex(memberIds.flatMap((id) => members[id] ?? [])));
  return (
    <Text {...textProps}>
      {mentions.map(({ start, end }, index) => (
        <Fragment key={start}>
          {body.slice(mentions[index - 1]?.end ?? 0, start)}
          <Text size={textProps.size} color="primary" testID="mention">
            {body.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {body.slice(mentions.at(-1)?.end ?? 0)}
    </Text>
  );
}
