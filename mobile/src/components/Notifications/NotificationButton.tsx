import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { Icon, Text, Touchable } from '../Common';
import { useUnreadCountLabel } from './useUnreadCountLabel';

export function NotificationButton(): ReactNode {
  const navigation = useNavigation();
  const countLabel = useUnreadCountLabel();
  return (
    <Touchable
      aria-label={countLabel ? `Notifications, ${countLabel} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      <Icon name="bell-outline" color="text" size={24} />
      {countLabel !== null && (
        <View aria-hidden style={[styles.badge, countLabel.length > 2 && styles.wideBadge]}>
          <Text size={12} weight="bold" color="background" allowFontScaling={false}>
            {countLabel}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 10 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  wideBadge: { top: 0, right: -6 },
});
