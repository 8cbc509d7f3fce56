import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttendance } from '../../services/api/workforce';
import {
  Card,
  Divider,
  Dot,
  FigureRow,
  Icon,
  Loaded,
  MonthGrid,
  monthRange,
  MonthStepper,
  Row,
  Text,
  useFormat,
} from '../components';
import { space } from '../config/theme';
import DayTimeline from './DayTimeline';
import { useFigureFormat } from './figures';
import { isDay } from './useScope';

const MARKS = {
  present: <Dot tone="success" size={8} />,
  autoClosed: <Icon name="warning" tone="warning" size={12} />,
  corrected: <Icon name="pencil" tone="brand" size={12} />,
  noShift: <Icon name="ellipse-outline" tone="neutral" size={10} />,
};

const markOf = day =>
  ['autoClosed', 'corrected', 'present'].find(mark => day?.[mark] > 0) ??
  (day?.tasksCompleted > 0 ? 'noShift' : null);

const Calendar = ({ month, days, isTeam, selected, onSelect }) => {
  const { t } = useTranslation();
  const show = useFigureFormat();
  const byDay = new Map(days.map(day => [day.day, day]));
  const total = field => days.reduce((sum, day) => sum + day[field], 0);
  const totals = {
    [isTeam ? 'workerDays' : 'days']: show.count(total('present')),
    hours: show.hours(total('shiftS')),
    forgotten: show.count(total('autoClosed')),
  };
  const describe = day => {
    const mark = markOf(byDay.get(day));
    return mark && t(`workforce.attendance.mark.${mark}`);
  };
  const renderDay = day => (
    <Row gap={2} style={styles.mark}>
      {MARKS[markOf(byDay.get(day))]}
      {isTeam && byDay.get(day)?.present > 0 && (
        <Text variant="caption" color="muted">
          {byDay.get(day).present}
        </Text>
      )}
    </Row>
  );
  return (
    <Card>
      <FigureRow
        figures={Object.entries(totals).map(([name, value]) => ({
          label: t(`workforce.attendance.${name}`),
          value,
        }))}
      />
      <Divider />
      <MonthGrid
        month={month}
        selected={selected}
        onSelect={onSelect}
        renderDay={renderDay}
        describeDay={describe}
      />
      <Row wrap style={styles.legend}>
        {Object.entries(MARKS).map(([name, mark]) => (
          <Row key={name} gap={space.xs}>
            {mark}
            <Text variant="caption" color="muted">
              {t(`workforce.attendance.mark.${name}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
};

/** A month of a worker's or a team's shifts, over the timeline of one of its days. */
const AttendanceTab = ({ subject, firstDay }) => {
  const today = useFormat().today();
  const [day, setDay] = useState(isDay(firstDay) ? firstDay : today);
  const month = day.slice(0, 7);
  const query = useAttendance(subject, monthRange(month));
  const select = chosen => setDay(chosen < today ? chosen : today);
  return (
    <>
      <MonthStepper
        month={month}
        max={today.slice(0, 7)}
        onChange={next => select(monthRange(next).to)}
      />
      <Loaded query={query} count={1}>
        {({ items }) => (
          <Calendar
            month={month}
            days={query.outdated ? [] : items}
            isTeam={!subject.userId}
            selected={day}
            onSelect={select}
          />
        )}
      </Loaded>
      <DayTimeline subject={subject} day={day} />
    </>
  );
};

const styles = StyleSheet.create({
  mark: { height: 16 },
  legend: { columnGap: space.md, rowGap: 0 },
});

export default AttendanceTab;
