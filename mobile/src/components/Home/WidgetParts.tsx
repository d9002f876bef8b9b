import type { WidgetKind } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryStatus } from '../../hooks/useQueries';
import { colors, radii } from '../../theme';
import { Inline, Notice, Stack, Text } from '../Common';
import { WIDGET_KIND_DETAILS } from './widgetKinds';

interface WidgetTitleProps {
  kind: WidgetKind;
  title: string;
  sourceName?: string;
}

export function WidgetTitle({ kind, title, sourceName }: WidgetTitleProps): ReactNode {
  const { isHalfWidth } = WIDGET_KIND_DETAILS[kind];
  const lines = (
    <>
      <Text size={14} color="textMuted" numberOfLines={2} grow={!isHalfWidth}>
        {title}
      </Text>
      {sourceName ? (
        <Text size={12} color="textMuted" numberOfLines={1} style={!isHalfWidth && styles.sourceName}>
          {sourceName}
        </Text>
      ) : null}
    </>
  );
  if (!isHalfWidth) return <Inline align="baseline">{lines}</Inline>;
  // Growing aligns the figures of two tiles whose titles differ in height.
  return (
    <Stack gap={0} style={{ flexGrow: 1 }}>
      {lines}
    </Stack>
  );
}

/** Replaces the figures of a widget until its first load. QueryFallback's button cannot sit in a pressable card. */
export function WidgetFallback({ status }: { status: QueryStatus }): ReactNode {
  if (status.errorMessage)
    return <Notice icon="cloud-off-outline" text="Not loaded. Pull down to try again." />;
  return <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  sourceName: { maxWidth: '50%' },
  skeleton: { height: 40, width: '60%', borderRadius: radii.badge, backgroundColor: colors.border },
});
