import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const SLOT = /{{(\w+)}}/g;

/** A `t` without plurals that looks each key up once, since a zoom labels up to 200 markers. */
const useQuickT = () => {
  const { t } = useTranslation();
  return useMemo(() => {
    const templates = {};
    return (key, values) => {
      templates[key] ??= t(key, { skipInterpolation: true });
      return templates[key].replace(SLOT, (_, name) => values[name]);
    };
  }, [t]);
};

export default useQuickT;
