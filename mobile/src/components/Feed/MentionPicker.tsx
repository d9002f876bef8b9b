import type { Member } from '@throughline/domain/entities';
import { countBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTable } from '../../hooks/useEntities';
import { colors, radii, sizes } from '../../theme';
import { Avatar, FilterBar, Stack, Text, Touchable } from '../Common';

/** Typing more of the name narrows a longer list. */
const MAX_SUGGESTION_COUNT = 12;

interface MentionPickerProps {
  memberIds: readonly string[];
  onSelect(member: Member): void;
}

/** One scrolling row, so that it fits between the input and the keyboard. */
export function MentionPicker({ memberIds, onSelect }: MentionPickerProps): ReactNode {
  const memberTable = useTable('member');
  const units = useTable('org_unit');
  const members = memberIds.slice(0, MAX_SUGGESTION_COUNT).flatMap((id) => memberTable[id] ?? []);
  const nameCounts = countBy(members, (member) => member.display_name);
  return (
    <FilterBar>
      {members.map((member) => {
        const isNameUnique = nameCounts[member.display_name] === 1;
        const description = (isNameUnique && units[member.org_unit_id ?? '']?.name) || member.email;
        return (
          <Touchable
            key={member.id}
            aria-label={`Mention ${member.display_name}, ${description}`}
            onPress={() => onSelect(member)}
            style={styles.suggestion}
          >
            <Avatar name={member.display_name} size={28} />
            <Stack gap={0} style={styles.labels}>
              <Text size={14} weight="semibold" numberOfLines={1}>
                {member.display_name}
              </Text>
              <Text size={12} color="textMuted" numberOfLines={1}>
                {description}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </FilterBar>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceElevated,
  },
  labels: { maxWidth: 180 },
});
