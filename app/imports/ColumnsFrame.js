import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FormFooter,
  ListRow,
  Screen,
  useFormat,
} from '../components';

/** The second step's screen: the chosen file, then the form's fields. */
const ColumnsFrame = ({ upload, form, onRestart, children }) => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const count = upload.outline.rowCount;
  return (
    <Screen
      title={t('common.screen.Import')}
      subtitle={t('imports.step.columns')}
      footer={<FormFooter form={form} title={t('imports.preview')} />}
    >
      <Card flush>
        <ListRow
          icon="document-text-outline"
          title={upload.file.name}
          subtitle={t('imports.rows', { count, number: number(count) })}
          trailing={
            <Button
              variant="plain"
              title={t('imports.changeFile')}
              onPress={onRestart}
            />
          }
        />
      </Card>
      {children}
    </Screen>
  );
};

export default ColumnsFrame;
