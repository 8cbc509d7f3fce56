import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextLineDays, windowClose } from '../../domain/schedule';
import { describeWindow } from '../../domain/scheduleWords';
import { lineTiming } from '../../domain/schemas/contracts';
import scheduleExceptions from '../../services/api/scheduleExceptions';
import { Field, Notice, Row, Text, useFormat, useNow } from '../components';
import { radius, space, themedStyles } from '../config/theme';
import useWords from './useWords';

const DATES_SHOWN = 5;

/** The next days of the line being edited, by the rule that generation uses. */
const NextDates = ({ control, contract }) => {
  const { t } = useTranslation();
  const words = useWords();
  const format = useFormat();
  const now = useNow();
  const styles = useStyles();
  const { items: exceptions } = scheduleExceptions.useAll({
    contractId: contract.id,
  });
  const line = useWatch({ control });
  const { data: timing } = lineTiming.safeParse(line);
  const plan = {
    ...contract,
    exceptions,
    lines: timing ? [{ ...timing, active: true }] : [],
  };
  const days = nextLineDays(plan, format.today(now), DATES_SHOWN);

  // An edit leaves today's task alone, so only a new line can start late.
  const startsLate =
    !line.id &&
    days.some(day => !day.skipped && windowClose(day, format.timeZone) <= now);

  const notes = days
    .filter(({ exception }) => exception)
    .map(({ exception, skipped }) =>
      t('contracts.line.exceptionNote', {
        label: exception.label,
        effect: skipped
          ? t('contracts.exception.skip')
          : describeWindow(exception, words),
      }),
    );
  const nothing = t(
    timing ? 'contracts.line.noDates' : 'contracts.line.datesPending',
  );

  return (
    <>
      <Field
        label={t('contracts.line.nextDates')}
        hint={days.length > 0 ? [...new Set(notes)].join('\n') : nothing}
      >
        <Row
          gap={space.xs}
          align="stretch"
          role="list"
          aria-label={t('contracts.line.nextDates')}
        >
          {days.map(({ day, skipped, exception }) => {
            const tone =
              (skipped && 'neutral') || (exception ? 'accent' : 'brand');
            return (
              <View
                key={day}
                role="listitem"
                style={[styles.date, styles[tone]]}
              >
                <Text variant="caption" tone={tone} align="center">
                  {format.weekday(day)}
                </Text>
                <Text
                  variant="caption"
                  weight="bold"
                  tone={tone}
                  align="center"
                  style={skipped && styles.struck}
                >
                  {format.shortDate(day)}
                </Text>
              </View>
            );
          })}
        </Row>
      </Field>
      {startsLate && (
        <Notice tone="warning" message={t('contracts.line.startsLate')} />
      )}
    </>
  );
};

const useStyles = themedStyles(({ tones }) => ({
  date: { flex: 1, paddingVertical: space.sm, borderRadius: radius.control },
  brand: { backgroundColor: tones.brand.tint },
  accent: { backgroundColor: tones.accent.tint },
  neutral: { backgroundColor: tones.neutral.tint },
  struck: { textDecorationLine: 'line-through' },
}));

export default NextDates;
