import { useTranslation } from 'react-i18next';
import { isOvernight, nextWorkingDay } from '../../domain/schedule';
import { describeLine } from '../../domain/scheduleWords';
import {
  Card,
  Column,
  Divider,
  Icon,
  Pill,
  PriorityPill,
  Row,
  ServiceTypeTile,
  Text,
  useFormat,
} from '../components';
import { space } from '../config/theme';
import useWords from './useWords';

const LineCard = ({ line, contract, exceptions, onPress }) => {
  const { t } = useTranslation();
  const words = useWords();
  const format = useFormat();
  const runs = line.active && ['draft', 'active'].includes(contract.status);
  const next =
    runs &&
    nextWorkingDay({ ...contract, exceptions, lines: [line] }, format.today());
  return (
    <Card onPress={onPress}>
      <Row gap={space.md}>
        <ServiceTypeTile serviceType={line.serviceType} size={44} />
        <Column fill>
          <Text variant="label" color={line.active ? 'text' : 'muted'}>
            {describeLine(line, words)}
          </Text>
        </Column>
        <Icon name="ellipsis-vertical" size={18} color="muted" />
      </Row>
      <Divider />
      <Row wrap spread>
        <Row gap={6}>
          <Icon name="calendar-outline" size={16} color="muted" />
          <Text variant="caption" color="muted">
            {next
              ? t('contracts.line.next', { day: format.day(next) })
              : t('contracts.line.noNext')}
          </Text>
        </Row>
        <Row gap={space.xs}>
          {isOvernight(line) && (
            <Pill
              tone="accent"
              icon="moon-outline"
              label={t('contracts.line.overnight')}
            />
          )}
          {line.priority !== 'normal' && (
            <PriorityPill priority={line.priority} />
          )}
          {!line.active && (
            <Pill
              tone="warning"
              icon="pause"
              label={t('contracts.line.paused')}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
};

export default LineCard;
