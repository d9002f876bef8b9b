import type { Comment, Post } from '@throughline/domain/entities';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useCanWrite } from '../../hooks/useEntities';
import { useCurrentMember, useWrites } from '../../hooks/useSession';
import { ActionMenu } from '../Common';

interface MessageMenuProps {
  entityName: 'post' | 'comment';
  message: Post | Comment;
  onEdit(): void;
  onDeleted?(): void;
}

/** Edit is offered to the author only, so that nobody's words change under their name. An admin can also delete. */
export function MessageMenu({ entityName, message, onEdit, onDeleted }: MessageMenuProps): ReactNode {
  const writes = useWrites();
  const confirmAction = useConfirm();
  const isAuthor = useCurrentMember().id === message.author_id;
  const canDelete = useCanWrite(entityName, 'delete', message);
  if (!canDelete) return null;

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${entityName}?`,
      message:
        entityName === 'post'
          ? 'It is removed for everyone, with its photo and comments.'
          : 'It is removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.deleteRecord(entityName, message.id);
    onDeleted?.();
  }

  return (
    <View style={styles.menu}>
      <ActionMenu
        title={upperFirst(entityName)}
        label={`${upperFirst(entityName)} actions`}
        color="textMuted"
        actions={[
          isAuthor && { label: `Edit ${entityName}`, icon: 'pencil-outline', onPress: onEdit },
          {
            label: `Delete ${entityName}`,
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteMessage,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginVertical: -4, marginLeft: -8, marginRight: -14 } });
