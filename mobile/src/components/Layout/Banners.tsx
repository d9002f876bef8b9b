import { formatCount } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useSession';
import { selectPendingWriteCount } from '../../store/selectors';
import { colors, sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Icon, Inline, Text } from '../Common';

function Banner({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Inline aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={16} color="warning" />
      <Text size={12} grow>
        {text}
      </Text>
    </Inline>
  );
}

export function Banners(): ReactNode {
  const isLimited = useAppSelector((state) => state.session.account?.organisation?.plan === 'limited');
  const queuedCount = useAppSelector((state) =>
    state.session.isOnline ? null : selectPendingWriteCount(state),
  );
  return (
    <>
      {isLimited && <Banner icon="lock-outline" text="Read-only: your company subscription is inactive" />}
      {queuedCount !== null && (
        <Banner
          icon="cloud-off-outline"
          text={
            queuedCount > 0
              ? `Offline. ${formatCount(queuedCount, 'change')} will be sent when you reconnect.`
              : 'Offline. Showing what was last loaded.'
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: sizes.pagePadding,
    paddingVertical: 8,
    backgroundColor: colors.surfaceElevated,
  },
});
