import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Dot, Icon, Row, Text, useFormat } from '../components';
import { space } from '../config/theme';
import Shares from './Shares';
import { partsOf } from './statementFigures';

/** A service line's month at a glance, small enough for a list of hundreds. */
const StatementLine = ({ line, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Column fill>
          <Text variant="label">{line.name}</Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
      <Shares row={line} />
      <Row wrap style={styles.parts}>
        {partsOf(line).map(({ name, tone }) => (
          <Row key={name} gap={space.xs}>
            <Dot tone={tone} size={8} />
            <Text variant="caption" color="muted">
              {t(`messages.statement.${name}`)}
            </Text>
            <Text variant="caption" weight="bold">
              {format.number(line[name])}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  parts: { columnGap: space.md, rowGap: 0 },
});

export default StatementLine;
