import type { CreateInput } from '@throughline/domain/entities';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { Button, IconButton, Inline, Input, Stack } from '../Common';
import { FieldFrame } from '../Form';

export function OptionListField({ control }: { control: Control<CreateInput<'custom_field'>> }): ReactNode {
  const { value: options = [], onChange } = useController({ control, name: 'options' }).field;
  const errors = useFormState({ control }).errors.options;
  const [focusedIndex, setFocusedIndex] = useState<number>();

  function replaceOptions(index: number, count: number, ...newOptions: string[]): void {
    onChange([...options.slice(0, index), ...newOptions, ...options.slice(index + count)]);
  }

  function addOption(): void {
    setFocusedIndex(options.length);
    onChange([...options, '']);
  }

  return (
    <FieldFrame label="Options" errorMessage={errors?.message ?? errors?.root?.message}>
      <Stack>
        {options.map((option, index) => (
          <FieldFrame
            key={index}
            label={`Option ${index + 1}`}
            isLabelHidden
            errorMessage={errors?.[index]?.message}
          >
            <Input
              label={`Option ${index + 1}`}
              placeholder={`Option ${index + 1}`}
              value={option}
              onChangeText={(text) => replaceOptions(index, 1, text)}
              hasError={Boolean(errors?.[index])}
              autoFocus={index === focusedIndex}
              {...(index === options.length - 1 &&
                option !== '' && {
                  returnKeyType: 'next',
                  submitBehavior: 'submit',
                  onSubmitEditing: addOption,
                })}
              trailing={
                <Inline gap={0}>
                  {index > 0 && (
                    <IconButton
                      icon="arrow-up"
                      label={`Move option ${index + 1} up`}
                      color="textMuted"
                      size={20}
                      onPress={() =>
                        replaceOptions(index - 1, 2, ...options.slice(index - 1, index + 1).reverse())
                      }
                    />
                  )}
                  <IconButton
                    icon="close"
                    label={`Remove option ${index + 1}`}
                    color="textMuted"
                    size={20}
                    onPress={() => replaceOptions(index, 1)}
                  />
                </Inline>
              }
            />
          </FieldFrame>
        ))}
        <Button variant="outline" icon="plus" label="Add an option" isCompact onPress={addOption} />
      </Stack>
    </FieldFrame>
  );
}
