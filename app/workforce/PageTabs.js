import { useTranslation } from 'react-i18next';
import { UnderlinedTabs } from '../components';

const PageTabs = ({ tabs, ...props }) => {
  const { t } = useTranslation();
  return (
    <UnderlinedTabs
      tabs={tabs.map(value => ({ value, label: t(`workforce.tab.${value}`) }))}
      {...props}
    />
  );
};

export default PageTabs;
