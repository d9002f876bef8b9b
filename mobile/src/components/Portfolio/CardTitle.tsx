import type { ReactNode } from 'react';
import { Inline, Text } from '../Common';

/** The first line of a list card. Its children are the badges at the end. */
export function CardTitle({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Inline align="flex-start">
      <Text size={18} weight="bold" numberOfLines={3} grow>
        {title}
      </Text>
      {children}
    </Inline>
  );
}
