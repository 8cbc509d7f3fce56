import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  Divider,
  Dot,
  Icon,
  Row,
  Tap,
  Text,
  useFormat,
  useOpen,
} from '../components';
import { radius, size, space, useTheme } from '../config/theme';
import { EVIDENCE, hasWorkWithoutTasks, PARTS } from './statementFigures';

const CHEVRON = 16;

const Shares = ({ row }) => {
  const { tones } = useTheme();
  return (
    <Row aria-hidden gap={2} align="stretch" style={styles.shares}>
      {PARTS.filter(({ name }) => row[name] > 0).map(({ name, tone }) => (
        <View
          key={name}
          style={{
            flex: row[name],
            backgroundColor:
              tones[tone][name === 'scheduled' ? 'tint' : 'fill'],
          }}
        />
      ))}
    </Row>
  );
};

/** One row of a statement. `scope` holds the filters that find all its tasks. */
const OutcomesCard = ({ row, scope, prominent }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();

  const drawFigure = ({ name, tone, filters, variant = 'body' }) => {
    const title = t(`messages.statement.${name}`);
    const value = format.number(row[name]);
    const opens = filters && row[name] > 0;
    return (
      <Tap
        key={name}
        label={`${title}: ${value}`}
        style={styles.figure}
        onPress={
          opens && (() => open('TaskList', { title, ...scope, ...filters }))
        }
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
    <Card style={styles.card}>
      <Text variant={prominent ? 'title' : 'label'} weight="bold">
        {row.name}
      </Text>
      {drawFigure({
        name: 'planned',
        variant: 'label',
        // A list that is shorter than its figure would mislead.
        filters: hasWorkWithoutTasks(row) ? undefined : { inPlan: 'true' },
      })}
      <Shares row={row} />
      {PARTS.filter(({ name }) => row[name] > 0).map(drawFigure)}
      {row.onTime + row.late > 0 && (
        <>
          <Divider />
          {(prominent ? EVIDENCE : EVIDENCE.slice(-1)).map(drawFigure)}
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  figure: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  chevron: { width: CHEVRON },
  shares: {
    height: 8,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

export default OutcomesCard;
