import type { CalendarDate } from '@throughline/domain/dates';
import type { ComponentType } from 'react';
import type { SyncDependencies } from '../sync/sessionContext';
import type { FileSharing } from './fileSharing';
import type { PushService } from './pushService';

/** The picker is open while it is mounted. It calls `onClose` after a selection too. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  onSelect(date: CalendarDate): unknown;
  onClose(): void;
}

/** What an entry point hands to `createApp`. */
export interface AppAdapters extends Pick<
  SyncDependencies,
  'tokenStorage' | 'fileStore' | 'createSubscriptionService'
> {
  apiUrl: string;
  DatePicker: ComponentType<DatePickerProps>;
  fileSharing: FileSharing;
  pushService: PushService;
  /** Called as a drag starts and ends, for a host that would otherwise scroll. A phone needs none. */
  setDragActive?(isActive: boolean): void;
}
