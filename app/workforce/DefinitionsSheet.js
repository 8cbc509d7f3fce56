import { useTranslation } from 'react-i18next';
import { FIGURES } from '../../domain/workforce';
import { Column, Notice, Sheet, Text } from '../components';

const DefinitionsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('workforce.definitions')} onClose={onClose}>
      <Notice message={t('workforce.fairness')} />
      {FIGURES.map(figure => (
        <Column key={figure} gap={0}>
          <Text variant="label" weight="bold">
            {t(`workforce.figure.${figure}.name`)}
          </Text>
          <Text color="muted">{t(`workforce.figure.${figure}.how`)}</Text>
        </Column>
      ))}
    </Sheet>
  );
};

export default DefinitionsSheet;
