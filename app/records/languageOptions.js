import { LOCALES } from '../../domain/vocabulary';

const languageOptions = t =>
  LOCALES.map(value => ({ value, label: t(`common.language.${value}`) }));

export default languageOptions;
