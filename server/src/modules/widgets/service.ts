import { assertCanAddWidget, getNextWidgetPosition, isIndicatorKind } from '@throughline/domain/widgets';
import { findRecords, getRecord } from '../../resources/repository';
import type { Resource } from '../../resources/resource';

/** `ref_id` has no foreign key: a widget outlives its source and then says that it was deleted. */
export const widgetResource: Resource<'widget'> = {
  async prepareWrite(context, { previous, record: widget, input, hasChanged }) {
    const sourceType = isIndicatorKind(widget.kind) ? 'indicator' : 'initiative';
    if (widget.ref_id && hasChanged('ref_id')) await getRecord(context, sourceType, widget.ref_id);
    if (previous) return;
    const widgets = await findRecords(context, 'widget', {});
    assertCanAddWidget(widgets);
    return {
      position: input.position === undefined ? getNextWidgetPosition(widgets) : widget.position,
      // A script can name an initiative without naming the scope.
      scope: !input.scope && widget.ref_id && sourceType === 'initiative' ? 'initiative' : widget.scope,
    };
  },
};
