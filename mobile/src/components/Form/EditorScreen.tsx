import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { DISCARD_CONFIRMATION, useConfirm } from '../../hooks/useConfirm';
import type { ZodForm } from '../../hooks/useZodForm';
import { colors, sizes } from '../../theme';
import { Button, Notice, Text } from '../Common';
import { HeaderBar, Screen, ScrollContent } from '../Layout';

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: ZodForm<Values>;
  children: ReactNode;
  submitLabel?: string;
  /** The form stores a draft, so leaving it needs no confirmation. */
  hasDraft?: boolean;
  /** Navigates after a save. The default returns to the previous screen. */
  onSaved?(): void;
  /** A button after the fields. `onPress` confirms, deletes and navigates, with no question about unsaved edits. */
  deleteAction?: { label: string; onPress(): Promise<unknown> } | false;
}

/** A form page with a Cancel / title / Save header. Leaving it with unsaved edits asks first. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  children,
  submitLabel = 'Save',
  hasDraft,
  onSaved,
  deleteAction,
}: EditorScreenProps<Values>): ReactNode {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { isDirty, errors } = useFormState({ control: form.control });
  const isFinishedRef = useRef(false);
  usePreventRemove(isDirty && !hasDraft, async ({ data }) => {
    if (isFinishedRef.current || (await confirmAction(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  async function saveForm(): Promise<void> {
    // The screen stays pressable while it animates out.
    if (isFinishedRef.current || !(await form.submitForm())) return;
    isFinishedRef.current = true;
    (onSaved ?? navigation.goBack)();
  }

  function runDeletion(deleteRecord: () => Promise<unknown>): Promise<unknown> {
    isFinishedRef.current = true;
    return deleteRecord().finally(() => {
      isFinishedRef.current = false;
    });
  }

  const header = (
    <HeaderBar>
      <Button variant="text" label="Cancel" onPress={() => navigation.goBack()} />
      <Text role="heading" size={18} weight="bold" align="center" numberOfLines={1} grow>
        {title}
      </Text>
      <Button variant="primaryText" label={submitLabel} onPress={saveForm} />
    </HeaderBar>
  );
  return (
    <Screen header={header} fillColor="surface">
      {Object.keys(errors).length > 0 && (
        <View
          style={{
            paddingHorizontal: sizes.pagePadding,
            paddingVertical: 12,
            backgroundColor: colors.background,
          }}
        >
          <Notice
            icon="alert-circle-outline"
            color="error"
            text={errors.root?.message ?? 'Not saved. Check the marked fields.'}
          />
        </View>
      )}
      <ScrollContent isRefreshable={false} style={{ gap: 16 }}>
        {children}
        {deleteAction && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={deleteAction.label}
            onPress={() => runDeletion(deleteAction.onPress)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
