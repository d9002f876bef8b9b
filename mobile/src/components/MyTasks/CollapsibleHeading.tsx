import type { ReactNode } from 'react';
import { sizes } from '../../theme';
import { Icon, Inline, Touchable } from '../Common';

interface CollapsibleHeadingProps {
  isExpanded: boolean;
  onToggle(): void;
  children: ReactNode;
}

export function CollapsibleHeading({ isExpanded, onToggle, children }: CollapsibleHeadingProps): ReactNode {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle}>
      <Inline style={{ minHeight: sizes.touchTarget, paddingVertical: 8 }}>
        {children}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Inline>
    </Touchable>
  );
}
