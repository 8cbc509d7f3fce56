import { useTranslation } from 'react-i18next';
import { space } from '../../config/theme';
import Column from '../Column';
import Row from '../Row';
import Text from '../Text';

/** A label over a control, and under it the error or else the hint. */
const Field = ({ label, optional, hint, error, fill, children }) => {
  const { t } = useTranslation();
  return (
    <Column fill={fill} gap={space.xs}>
      {Boolean(label) && (
        <Row wrap gap={6} align="baseline">
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="caption" color="muted">
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Text variant="caption" weight="medium" color="danger" role="alert">
          {error.message}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
};

export default Field;
