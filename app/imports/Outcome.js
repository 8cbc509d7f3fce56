import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { DEFAULT_CAPACITY_L } from '../../domain/vocabulary';
import {
  Card,
  Column,
  FigureRow,
  ListRow,
  MenuGroup,
  Notice,
  Pill,
  Row,
  Section,
  Text,
  useFormat,
} from '../components';
import { coordinatesText } from '../zones/words';
import { space } from '../config/theme';
import useDirectionMark from '../i18n/useDirectionMark';

const SAMPLES_SHOWN = 3;

const SampleRow = ({ record }) => {
  const { t } = useTranslation();
  const { number } = useFormat();
  if (!record.code)
    return <ListRow icon="shapes-outline" tone="success" title={record.name} />;
  const usualSize = record.capacityL === DEFAULT_CAPACITY_L[record.type];
  return (
    <ListRow
      icon="trash-outline"
      tone="success"
      title={record.code}
      subtitle={t(
        usualSize ? 'imports.sampleContainer' : 'imports.sampleWithLitres',
        {
          type: t(`messages.containerType.${record.type}`),
          litres: number(record.capacityL),
          zone: record.zoneName,
          position: coordinatesText(record),
        },
      )}
    />
  );
};

const BadRow = ({ row, column, message }) => {
  const { t } = useTranslation();
  const mark = useDirectionMark();
  return (
    <Card style={styles.badRow}>
      <Row spread>
        <Pill
          tone="danger"
          icon="alert-circle-outline"
          label={t('imports.row', { row })}
        />
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={styles.column}
        >
          {column === 'geometry' ? t('imports.shape') : column}
        </Text>
      </Row>
      <Text>{mark + message}</Text>
    </Card>
  );
};

const Summary = ({ outcome, finished }) => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { created, updated, errors, sample, outsideZones } = outcome;
  const figure = (name, value, tone) => ({
    label: t(`imports.figure.${name}`),
    value: number(value),
    tone: value > 0 ? tone : undefined,
  });
  return (
    <Column gap={space.gutter}>
      {finished && <Notice tone="success" title={t('imports.finished')} />}
      <Card>
        <FigureRow
          figures={[
            figure(finished ? 'created' : 'toCreate', created, 'success'),
            figure(finished ? 'updated' : 'toUpdate', updated, 'brand'),
            figure(finished ? 'skipped' : 'toSkip', errors.length, 'danger'),
          ]}
        />
      </Card>
      {outsideZones > 0 && (
        <Notice
          tone="warning"
          message={t('imports.outsideZones', { number: number(outsideZones) })}
        />
      )}
      {!finished && (
        <MenuGroup title={t('imports.sample')} hint={t('imports.sampleHint')}>
          {sample.slice(0, SAMPLES_SHOWN).map((record, index) => (
            <SampleRow key={index} record={record} />
          ))}
        </MenuGroup>
      )}
      {errors.length > 0 && (
        <Section
          bare
          title={t('imports.badRows')}
          hint={t('imports.badRowsHint')}
        />
      )}
    </Column>
  );
};

/** The counts of a preview or a finished import, and every row that it leaves out. */
const Outcome = ({ outcome, finished }) => (
  <FlatList
    tabIndex={0}
    data={outcome.errors}
    renderItem={({ item }) => <BadRow {...item} />}
    ListHeaderComponent={<Summary outcome={outcome} finished={finished} />}
    contentContainerStyle={styles.list}
  />
);

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.gutter },
  badRow: { gap: space.xs, paddingVertical: space.md },
  column: { flexShrink: 1 },
});

export default Outcome;
