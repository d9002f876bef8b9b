import type { ChecklistItem, Task } from '@throughline/domain/entities';
import { countDoneItems } from '@throughline/domain/tasks';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useWrites } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { Icon, IconButton, PendingBadge, Row, RowGroup, Section, Touchable } from '../Common';
import { InlineEditor } from './InlineEditor';

interface ChecklistRowProps {
  task: Task;
  item: ChecklistItem;
  canEdit: boolean;
}

function ChecklistRow({ task, item, canEdit }: ChecklistRowProps): ReactNode {
  const writes = useWrites();
  const confirmAction = useConfirm();
  // The task's version when renaming began, or null while the item is not being renamed.
  const [baseVersion, setBaseVersion] = useState<number | null>(null);

  async function removeItem(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this item?',
      message: item.text,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await writes.removeChecklistItem(task.id, item.id);
  }

  if (baseVersion !== null) {
    return (
      <View style={styles.editor}>
        <InlineEditor
          label="Checklist item"
          fillColor="background"
          initialText={item.text}
          onSubmit={(text) => writes.updateChecklistItem(task.id, item.id, { text }, { baseVersion })}
          onClose={() => setBaseVersion(null)}
        />
      </View>
    );
  }
  const checkbox = (
    <Touchable
      role="checkbox"
      aria-label={item.text}
      aria-checked={item.done}
      disabled={!canEdit}
      onPress={() => writes.updateChecklistItem(task.id, item.id, { done: !item.done })}
      style={styles.checkbox}
    >
      <Icon
        name={item.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={item.done ? 'success' : 'textMuted'}
        size={22}
      />
    </Touchable>
  );
  return (
    <Row
      title={item.text}
      titleSize={14}
      titleColor={item.done ? 'textMuted' : 'text'}
      leadingControl={checkbox}
      badge={<PendingBadge id={item.id} />}
      trailing={null}
      trailingControl={
        canEdit && (
          <IconButton
            icon="close"
            label={`Remove ${item.text}`}
            color="textMuted"
            size={18}
            onPress={removeItem}
          />
        )
      }
      onPress={canEdit ? () => setBaseVersion(task.version) : undefined}
    />
  );
}

function NewItemRow({ taskId }: { taskId: string }): ReactNode {
  const writes = useWrites();
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <View style={styles.editor}>
      <InlineEditor
        label="New checklist item"
        placeholder="New item"
        submitLabel="Add item"
        fillColor="background"
        onSubmit={(text) => writes.addChecklistItem(taskId, text)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  ) : (
    <Row
      title="Add an item"
      titleSize={14}
      titleColor="secondary"
      icon="plus"
      iconColor="secondary"
      trailing={null}
      onPress={() => setIsOpen(true)}
    />
  );
}

export function Checklist({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const { checklist } = task;
  const hasItems = checklist.length > 0;
  if (!hasItems && !canEdit) return null;
  return (
    <Section
      title="Checklist"
      detail={hasItems ? `${countDoneItems(checklist)} of ${checklist.length}` : undefined}
    >
      <RowGroup>
        {checklist.map((item) => (
          <ChecklistRow key={item.id} task={task} item={item} canEdit={canEdit} />
        ))}
        {canEdit && <NewItemRow taskId={task.id} />}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  editor: { paddingLeft: 8, paddingRight: 12, paddingVertical: 8 },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
