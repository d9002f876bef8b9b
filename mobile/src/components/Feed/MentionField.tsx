import type { Member } from '@throughline/domain/entities';
import {
  createNameIndex,
  findAmbiguousMention,
  type Mention,
  type Message,
  resolveMentionedMemberIds,
  suggestMention,
} from '@throughline/domain/mentions';
import { type ReactNode, useRef, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useEntities } from '../../hooks/useEntities';
import { Input, type InputProps, Stack, Text } from '../Common';
import { FieldFrame, type FieldProps } from '../Form';
import { MentionPicker } from './MentionPicker';

type MentionFieldProps<Values extends Message> = Omit<FieldProps<Values>, 'name'> & InputProps;

/** Edits `body` and `mentioned_member_ids`. It suggests members after an `@` and asks about an ambiguous name. */
export function MentionField<Values extends Message>({
  control: formControl,
  isLabelHidden,
  hint,
  ...inputProps
}: MentionFieldProps<Values>): ReactNode {
  // Control is invariant in its values, and only the fields of Message are accessed.
  const control = formControl as unknown as Control<Message>;
  const {
    field: { ref: registerInput, value: body, onChange: setBody, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'body' });
  const {
    field: { value: memberIds, onChange: setMemberIds },
  } = useController({ control, name: 'mentioned_member_ids' });
  const nameIndex = createNameIndex(useEntities('member'));
  const inputRef = useRef<TextInput>(null);
  // The selection is controlled only from the insertion of a name until the input's next event.
  const [cursor, setCursor] = useState({ index: 0, isControlled: false });

  function changeBody(newBody: string, pickedIds = memberIds): void {
    setMemberIds(
      resolveMentionedMemberIds({ body: newBody, mentioned_member_ids: pickedIds }, nameIndex, body),
    );
    setBody(newBody);
    setCursor(({ index }) => ({ index, isControlled: false }));
  }

  function insertName({ start, end }: Mention, member: Member): void {
    const textBefore = `${body.slice(0, start)}@${member.display_name} `;
    const textAfter = body.slice(end).replace(/^ /, '');
    const otherIds = resolveMentionedMemberIds(
      { body: body.slice(0, start) + textAfter, mentioned_member_ids: memberIds },
      nameIndex,
      body,
    );
    changeBody(textBefore + textAfter, [...otherIds, member.id]);
    inputRef.current?.focus();
    setCursor({ index: textBefore.length, isControlled: true });
  }

  const suggestion = suggestMention(body, cursor.index, nameIndex);
  const mention = suggestion ?? findAmbiguousMention({ body, mentioned_member_ids: memberIds }, nameIndex);
  return (
    <FieldFrame
      label={inputProps.label}
      isLabelHidden={isLabelHidden}
      hint={mention ? undefined : hint}
      errorMessage={error?.message}
    >
      <Input
        {...inputProps}
        ref={(input) => {
          inputRef.current = input;
          registerInput(input);
        }}
        multiline
        value={body}
        selection={cursor.isControlled ? { start: cursor.index, end: cursor.index } : undefined}
        hasError={Boolean(error)}
        onChangeText={(text) => changeBody(text)}
        onSelectionChange={({ nativeEvent }) =>
          setCursor({ index: nativeEvent.selection.end, isControlled: false })
        }
        onBlur={onBlur}
      />
      {mention && (
        <Stack gap={4} style={{ paddingTop: 4 }}>
          {!suggestion && (
            <Text aria-live="polite" size={14} color="warning">
              Which {body.slice(mention.start + 1, mention.end)} do you mean?
            </Text>
          )}
          <MentionPicker memberIds={mention.memberIds} onSelect={(member) => insertName(mention, member)} />
        </Stack>
      )}
    </FieldFrame>
  );
}
