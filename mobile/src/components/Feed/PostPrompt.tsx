import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { useCurrentMember } from '../../hooks/useSession';
import { colors, radii } from '../../theme';
import { Avatar, IconButton, Inline, Text, Touchable } from '../Common';
import { getPostDraftName } from './useDraftForm';

/** The entry to the post editor at the top of a feed. */
export function PostPrompt({ initiativeId }: { initiativeId?: string }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const [draft] = usePreference<unknown>(getPostDraftName(initiativeId), null);
  return (
    <Inline gap={0} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('PostEditor', { initiativeId })} style={styles.prompt}>
        <Avatar name={member.display_name} size={32} />
        <Text color={draft ? 'secondary' : 'textMuted'} grow>
          {draft ? 'Continue your draft' : 'Share an update'}
        </Text>
      </Touchable>
      <IconButton
        icon="image-outline"
        label="Share a photo"
        color="secondary"
        onPress={() => navigation.navigate('PostEditor', { initiativeId, initialField: 'photo' })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 4, borderRadius: radii.card, backgroundColor: colors.surface },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingVertical: 14,
  },
});
