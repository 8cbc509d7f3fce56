import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContractCalendarQuery } from '../../services/api/contractFigures';
import {
  Card,
  Icon,
  ListRow,
  Loaded,
  MonthGrid,
  MonthStepper,
  Section,
  Text,
  useFormat,
  useOpen,
} from '../components';
import useMonth from './useMonth';

// Worst first: a day shows the mark of the first outcome that it has.
const OUTCOMES = [
  { name: 'missed', icon: 'alert-circle', tone: 'danger' },
  { name: 'late', icon: 'time', tone: 'warning' },
  { name: 'pending', icon: 'ellipse-outline', tone: 'brand' },
  { name: 'onTime', icon: 'checkmark-circle', tone: 'success' },
  {
    name: 'scheduled',
    icon: 'ellipse',
    markSize: 6,
    tone: 'neutral',
    noTasks: true,
  },
  { name: 'cancelledAfter', icon: 'close-circle', tone: 'neutral' },
  { name: 'cancelledBefore', icon: 'close-circle-outline', tone: 'neutral' },
  { name: 'skipped', icon: 'moon-outline', tone: 'accent', noTasks: true },
];

const outcomesOf = days =>
  OUTCOMES.map(each => ({
    ...each,
    count: days.reduce((sum, day) => sum + day[each.name], 0),
  })).filter(each => each.count > 0);

const DayMark = ({ day }) => {
  const [worst] = outcomesOf([day]);
  return (
    <>
      <Text variant="caption" color="muted">
        {day.hijri.day}
      </Text>
      <View style={styles.mark}>
        {worst && (
          <Icon
            name={worst.icon}
            tone={worst.tone}
            size={worst.markSize ?? 14}
          />
        )}
      </View>
    </>
  );
};

const Month = ({ contractId, month, days }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const [selected, setSelected] = useState(null);
  const on = date => days.find(each => each.day === date);
  const chosen = on(selected);
  const shown = chosen ? [chosen] : days;
  const outcomes = outcomesOf(shown);
  const label = name => t(`messages.statement.${name}`);
  const openTasks = outcome =>
    open('TaskList', {
      title: label(outcome),
      contractId,
      outcome,
      contractDayFrom: shown[0].day,
      contractDayTo: shown.at(-1).day,
    });
  const hijriMonth = ({ hijri }) =>
    t('contractFigures.hijri.monthOfYear', {
      month: t(`contractFigures.hijri.month.${hijri.month}`),
      year: hijri.year,
    });
  const wholeMonth = t('contractFigures.wholeMonth');
  return (
    <>
      <Card>
        <MonthGrid
          month={month}
          selected={selected}
          onSelect={setSelected}
          renderDay={date => <DayMark day={on(date)} />}
          describeDay={date =>
            format.list(
              outcomesOf([on(date)]).map(
                ({ name, count }) => `${label(name)}: ${count}`,
              ),
            )
          }
        />
        <Text variant="caption" color="muted" align="center">
          {t('contractFigures.hijri.note', {
            months: [...new Set(days.map(hijriMonth))].join(' – '),
          })}
        </Text>
      </Card>
      <Section
        flush
        title={chosen ? format.date(selected) : wholeMonth}
        hint={
          chosen &&
          t('contractFigures.hijri.date', {
            day: chosen.hijri.day,
            month: hijriMonth(chosen),
          })
        }
        action={
          chosen && { title: wholeMonth, onPress: () => setSelected(null) }
        }
      >
        {outcomes.length === 0 && (
          <ListRow title={t('contractFigures.noWork')} />
        )}
        {outcomes.map(({ name, icon, tone, count, noTasks }) => (
          <ListRow
            key={name}
            chevron
            icon={icon}
            tone={tone}
            title={label(name)}
            trailing={<Text variant="title">{format.number(count)}</Text>}
            onPress={noTasks ? undefined : () => openTasks(name)}
          />
        ))}
      </Section>
    </>
  );
};

const CalendarTab = ({ contract }) => {
  const { id } = contract;
  const [month, setMonth] = useMonth(contract);
  const query = useContractCalendarQuery({ id, month });
  return (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      <Loaded query={{ ...query, data: query.currentData }}>
        {({ days }) => <Month contractId={id} month={month} days={days} />}
      </Loaded>
    </>
  );
};

const styles = StyleSheet.create({
  mark: { height: 14, justifyContent: 'center' },
});

export default CalendarTab;
