import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryStatus } from '../../hooks/useQueries';
import { useSession } from '../../hooks/useSession';
import { type ColorName, colors, radii } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={12} style={styles.emptyState}>
      <Stack align="center" justify="center" style={styles.emptyIcon}>
        <Icon name={icon} size={32} color="secondary" />
      </Stack>
      <Text role="heading" size={18} weight="semibold" align="center">
        {title}
      </Text>
      {message ? (
        <Text size={14} color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  return (
    <Stack gap={12} accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (cardCount + 1) }}>
          {(['60%', '90%', '40%'] as const).map((width) => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

/** A short message with an icon, inside a page, card or form. */
export function Notice({
  text,
  icon = 'information-outline',
  color = 'textMuted',
}: {
  text: string;
  icon?: IconName;
  color?: ColorName;
}): ReactNode {
  return (
    <Inline align="flex-start">
      <Icon name={icon} color={color} />
      <Text size={14} color={color} grow {...(color === 'error' && { role: 'alert', 'aria-live': 'polite' })}>
        {text}
      </Text>
    </Inline>
  );
}

interface QueryFallbackProps {
  status: QueryStatus;
  /** For a section inside a screen. */
  isCompact?: boolean;
  /** Shown once the query has loaded. */
  children: ReactNode;
}

/** Shows a skeleton during a first load, and an error with a retry after a failed one. */
export function QueryFallback({ status, isCompact, children }: QueryFallbackProps): ReactNode {
  const session = useSession();
  if (status.isLoading) return <Skeleton cardCount={isCompact ? 1 : 4} />;
  if (!status.errorMessage) return children;
  const retryButton = (
    <Button
      label="Try again"
      variant={isCompact ? 'text' : 'outline'}
      onPress={() => session.synchronizeState()}
    />
  );
  return isCompact ? (
    <Card>
      <Notice icon="cloud-off-outline" text={status.errorMessage} />
      {retryButton}
    </Card>
  ) : (
    <EmptyState icon="cloud-off-outline" title="Could not load this" message={status.errorMessage}>
      {retryButton}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignSelf: 'center', maxWidth: 360, paddingHorizontal: 16, paddingVertical: 40 },
  emptyIcon: { width: 64, height: 64, borderRadius: 32, backgroundColor: colors.border },
  skeletonLine: { height: 14, borderRadius: radii.badge, backgroundColor: colors.border },
});
