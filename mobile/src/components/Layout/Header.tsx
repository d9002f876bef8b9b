import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentMember } from '../../hooks/useSession';
import { colors, sizes } from '../../theme';
import { Avatar, IconButton, Inline, Logo, Stack, Text, Touchable } from '../Common';
import { NotificationButton } from '../Notifications/NotificationButton';

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline gap={0} style={styles.bar}>
      {children}
    </Inline>
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
}

/** The header of a pushed screen. Its children are the actions at the end. */
export function Header({
  title,
  subtitle,
  subtitleSuffix,
  children,
}: {
  title: string;
  subtitle?: string;
  /** Follows `subtitle` and is never truncated. */
  subtitleSuffix?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <HeaderBar>
      <BackButton />
      <Stack gap={0} grow style={styles.title}>
        <Text role="heading" size={20} weight="bold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Inline gap={4}>
            <Text size={12} color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
            {subtitleSuffix ? (
              <Text size={12} color="textMuted" style={{ flexShrink: 0 }}>{`· ${subtitleSuffix}`}</Text>
            ) : null}
          </Inline>
        ) : null}
      </Stack>
      {children}
    </HeaderBar>
  );
}

export function TabHeader({ title, hasLogo }: { title: string; hasLogo?: boolean }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  return (
    <HeaderBar>
      <Inline grow style={styles.tabTitle}>
        {hasLogo && <Logo size={24} />}
        <Text role="heading" size={20} weight="bold" numberOfLines={1}>
          {title}
        </Text>
      </Inline>
      <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
      <NotificationButton />
      <Touchable
        aria-label="Your profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatar}
      >
        <Avatar name={member.display_name} size={36} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { paddingHorizontal: 8 },
  tabTitle: { paddingLeft: 12 },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
