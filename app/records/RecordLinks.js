import { useTranslation } from 'react-i18next';
import { ListRow, MenuGroup, useCanOpen, useOpen } from '../components';

const RecordLinks = ({ definition, record }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const canOpen = useCanOpen();
  const links = (definition.links?.(record, t) ?? []).filter(
    link => link && canOpen(link.screen),
  );
  return (
    <MenuGroup>
      {links.map(({ screen, params, ...row }) => (
        <ListRow key={screen} onPress={() => open(screen, params)} {...row} />
      ))}
    </MenuGroup>
  );
};

export default RecordLinks;
