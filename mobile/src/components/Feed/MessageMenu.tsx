import type { Comment, Post } from '@throughline/domain/entities';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCanWrite } from '../../hooks/useEntities';
import { useCurrentMember } from '../../hooks/useSession';
import { ActionMenu } from '../Common';

const DELETION_WARNINGS = {
  post: 'It is removed for everyone, with its photo and comments.',
  comment: 'It is removed for everyone.',
};

interface MessageMenuProps {
  entityName: 'post' | 'comment';
  message: Post | Comment;
  onEdit(): void;
}

/** Edit is offered to the author only, so that nobody's words change under their name. An admin can also delete. */
export function MessageMenu({ entityName, message, onEdit }: MessageMenuProps): ReactNode {
  const deleteRecord = useDeleteRecord(entityName);
  const isAuthor = useCurrentMember().id === message.author_id;
  const canDelete = useCanWrite(entityName, 'delete', message);
  if (!canDelete) return null;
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
            onPress: () => deleteRecord(message.id, DELETION_WARNINGS[entityName]),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginVertical: -4, marginLeft: -8, marginRight: -14 } });
