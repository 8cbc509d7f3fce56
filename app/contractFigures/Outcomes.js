import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Divider,
  Dot,
  Icon,
  Tap,
  Text,
  useFormat,
} from '../components';
import { size, space } from '../config/theme';
import Shares from './Shares';
import { EVIDENCE, hasWorkWithoutTasks, partsOf } from './statementFigures';

const CHEVRON = 16;

/** The figures of one row of a statement. `onOpen` gets the `TaskList` params of one, within the row. */
const Outcomes = ({ row, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const drawFigure = ({ name, tone, filters, variant = 'body' }) => {
    const title = t(`messages.statement.${name}`);
    const value = format.number(row[name]);
    const opens = filters && row[name] > 0;
    return (
      <Tap
        key={name}
        label={`${title}: ${value}`}
        style={styles.figure}
        onPress={opens && (() => onOpen({ title, ...filters }))}
      >
        {tone && <Dot tone={tone} />}
        <Column fill>
          <Text variant={variant}>{title}</Text>
        </Column>
        <Text variant="heading">{value}</Text>
        <View style={styles.chevron}>
          {opens && (
            <Icon name="chevron-forward" size={CHEVRON} color="muted" />
          )}
        </View>
      </Tap>
    );
  };

  return (
    <View>
      {drawFigure({
        name: 'planned',
        variant: 'label',
        // A list that is shorter than its figure would mislead.
        filters: hasWorkWithoutTasks(row) ? undefined : { inPlan: 'true' },
      })}
      <Shares row={row} />
      {partsOf(row).map(drawFigure)}
      {row.onTime + row.late > 0 && (
        <>
          <Divider />
          {EVIDENCE.map(drawFigure)}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  chevron: { width: CHEVRON },
});

export default Outcomes;
