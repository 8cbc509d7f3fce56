import { useTranslation } from 'react-i18next';

const useIsRtl = () => useTranslation().i18n.language === 'ar';

export default useIsRtl;
