import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo, Stack, Text } from '../Common';
import { Screen, ScrollContent } from '../Layout';

/** The frame of the screens that precede the tabs. */
export function BrandPage({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen header={null} fillColor="surface">
      <ScrollContent isRefreshable={false} style={styles.page}>
        <Stack gap={12} style={styles.column}>
          <Stack align="center" style={styles.brand}>
            <Logo size={88} />
            <Text role="heading" size={28} weight="bold" align="center">
              {title}
            </Text>
            <Text color="textMuted" align="center">
              {subtitle}
            </Text>
          </Stack>
          {children}
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', alignItems: 'center' },
  column: { width: '100%', maxWidth: 312 },
  brand: { paddingVertical: 24 },
});
