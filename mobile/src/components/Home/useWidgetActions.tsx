import type { Widget } from '@throughline/domain/entities';
import { pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWrites } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import type { MenuAction } from '../Common';
import { useWidgetSource } from './useWidgets';
import { WidgetSourceSheet } from './WidgetSourceSheet';

interface WidgetActions {
  changeAction: MenuAction;
  removeAction: MenuAction;
  /** The picker that `changeAction` opens. The caller renders it. */
  sourceSheet: ReactNode;
}

export function useWidgetActions(widget: Widget): WidgetActions {
  const writes = useWrites();
  const source = useWidgetSource(widget);
  const [isChanging, setIsChanging] = useState(false);

  async function removeWidget(): Promise<void> {
    await writes.deleteRecord('widget', widget.id);
    // The server refuses a new reference to a deleted source.
    const values = {
      ...pick(widget, ['kind', 'scope', 'position']),
      ref_id: source.isMissing ? null : widget.ref_id,
    };
    showToast('Widget removed', {
      action: { label: 'Undo', onPress: () => writes.createRecord('widget', values) },
    });
  }

  return {
    changeAction: { label: 'Change what it shows', icon: 'tune-variant', onPress: () => setIsChanging(true) },
    removeAction: {
      label: 'Remove',
      icon: 'minus-circle-outline',
      isDestructive: true,
      onPress: removeWidget,
    },
    sourceSheet: isChanging && (
      <WidgetSourceSheet
        kind={widget.kind}
        onSelect={(source) => writes.updateRecord('widget', widget.id, source)}
        onClose={() => setIsChanging(false)}
      />
    ),
  };
}
