import { getWeekStart } from '@throughline/domain/dates';
import { dateSchema } from '@throughline/domain/fields';
import { hasRole } from '@throughline/domain/permissions';
import { type ReactNode, useState } from 'react';
import { Segments, Stack } from '../../components/Common';
import { Header, Screen, usePagePadding } from '../../components/Layout';
import { TIMESHEET_PADDING } from '../../components/Timesheet/DayColumns';
import { DayHeader } from '../../components/Timesheet/DayHeader';
import { ExportMenu } from '../../components/Timesheet/ExportMenu';
import { TeamTimesheets } from '../../components/Timesheet/TeamTimesheets';
import { TimesheetFooter } from '../../components/Timesheet/TimesheetFooter';
import { TimesheetGrid } from '../../components/Timesheet/TimesheetGrid';
import { useTimesheet } from '../../components/Timesheet/useTimesheet';
import { WeekSelector } from '../../components/Timesheet/WeekSelector';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { createOptions } from '../../utils/options';

const VIEW_OPTIONS = createOptions({ own: 'My week', team: 'Team' });

export function TimesheetScreen({ navigation, route: { params } }: ScreenProps<'Timesheet'>): ReactNode {
  const currentMember = useCurrentMember();
  const currentDate = useCurrentDate();
  const pagePadding = usePagePadding(TIMESHEET_PADDING);
  const isAdmin = hasRole(currentMember, 'admin');
  const selectedMember = useEntity('member', isAdmin ? params?.memberId : null);
  const memberId = (selectedMember ?? currentMember).id;
  const weekStart = getWeekStart(dateSchema.safeParse(params?.weekStart).data ?? currentDate);
  const timesheet = useTimesheet(memberId, weekStart);
  const [view, setView] = useState<'own' | 'team'>('own');
  const showsTeam = isAdmin && view === 'team';

  const header = (
    <Header title="Timesheet" subtitle={selectedMember?.display_name}>
      <ExportMenu weekStart={weekStart} memberId={showsTeam ? undefined : memberId} />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={!showsTeam && <TimesheetFooter timesheet={timesheet} />}
      avoidsKeyboard={showsTeam}
    >
      <Stack style={{ paddingHorizontal: pagePadding, paddingTop: 12, paddingBottom: 8 }}>
        {isAdmin && !selectedMember && (
          <Segments
            label="Timesheet view"
            options={VIEW_OPTIONS}
            value={view}
            onChange={(newView) => setView(newView)}
          />
        )}
        <WeekSelector
          weekStart={weekStart}
          onChange={(newWeekStart) => navigation.setParams({ weekStart: newWeekStart })}
        />
      </Stack>
      {!showsTeam && <DayHeader weekStart={weekStart} />}
      {showsTeam ? (
        <TeamTimesheets
          weekStart={weekStart}
          onSelectMember={(id) => navigation.push('Timesheet', { memberId: id, weekStart })}
        />
      ) : (
        <TimesheetGrid timesheet={timesheet} />
      )}
    </Screen>
  );
}
