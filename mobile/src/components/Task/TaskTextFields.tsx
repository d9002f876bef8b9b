import type { Task } from '@throughline/domain/entities';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWrites } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { Card, Icon, Text, Touchable } from '../Common';
import { InlineEditor } from './InlineEditor';

interface TaskFieldProps {
  task: Task;
  canEdit: boolean;
}

interface EditableTextProps extends TaskFieldProps {
  field: 'title' | 'description';
  children: ReactNode;
}

function EditableText({ task, canEdit, field, children }: EditableTextProps): ReactNode {
  const writes = useWrites();
  // The version at which editing began. A member whose later write this edit replaces is notified.
  const [baseVersion, setBaseVersion] = useState<number | null>(null);
  if (baseVersion !== null) {
    return (
      <InlineEditor
        label={upperFirst(field)}
        initialText={task[field]}
        multiline={field === 'description'}
        onSubmit={(text) => writes.updateRecord('task', task.id, { [field]: text }, { baseVersion })}
        onClose={() => setBaseVersion(null)}
      />
    );
  }
  if (!canEdit) return children;
  return (
    <Touchable
      aria-label={task[field] ? `${upperFirst(field)}: ${task[field]}` : undefined}
      accessibilityHint={`Edits the ${field}`}
      onPress={() => setBaseVersion(task.version)}
      style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
    >
      {children}
    </Touchable>
  );
}

export function TaskTitle(props: TaskFieldProps): ReactNode {
  return (
    <EditableText {...props} field="title">
      <Text size={22} weight="bold" selectable={!props.canEdit}>
        {props.task.title}
      </Text>
    </EditableText>
  );
}

export function TaskDescription(props: TaskFieldProps): ReactNode {
  const { description } = props.task;
  return (
    <EditableText {...props} field="description">
      {(description !== '' || props.canEdit) && (
        <Card style={{ flexDirection: 'row', gap: 12 }}>
          <Icon name="text" />
          <Text size={14} color={description ? 'text' : 'textMuted'} selectable={!props.canEdit} grow>
            {description || 'Add a description'}
          </Text>
        </Card>
      )}
    </EditableText>
  );
}
