import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import type { ColorName } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { IconButton } from './Button';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  description?: string;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** Falsy entries are skipped, so an action can be written as `canEdit && {...}`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <ScrollView contentContainerStyle={{ gap: 4, paddingBottom: 16 }}>
        {compact(actions).map(
          ({ label, icon, iconColor = 'secondary', description, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              iconColor={isDestructive ? 'error' : iconColor}
              titleColor={isDestructive ? 'error' : 'text'}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                return onPress();
              }}
            />
          ),
        )}
      </ScrollView>
    </Sheet>
  );
}

interface ActionMenuProps extends Omit<ActionSheetProps, 'onClose'> {
  label?: string;
  icon?: IconName;
  color?: ColorName;
}

/** An icon button that opens an ActionSheet. It renders nothing without actions. */
export function ActionMenu({
  label = 'More actions',
  icon = 'dots-vertical',
  color,
  ...sheetProps
}: ActionMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!sheetProps.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={icon} label={label} color={color} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
