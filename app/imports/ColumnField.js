import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../components';

/** Chooses one of the file's headings, and shows a value from under it. */
const ColumnField = ({ control, name, headings, emptyHint, ...props }) => {
  const { t } = useTranslation();
  const chosen = useWatch({ control, name });
  const example = headings.find(heading => heading.name === chosen)?.example;
  return (
    <PickerField
      control={control}
      name={name}
      label={t(`imports.field.${name}`)}
      placeholder={t('imports.noColumn')}
      clearLabel={t('imports.noColumn')}
      hint={chosen ? example && t('imports.example', { example }) : emptyHint}
      options={headings.map(heading => ({
        value: heading.name,
        label: heading.name,
        subtitle: heading.example,
      }))}
      {...props}
    />
  );
};

export default ColumnField;
