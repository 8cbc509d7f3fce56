import { ListRow, MenuGroup } from '../components';
import usePlaces from '../navigation/usePlaces';

/** A group of links to those of the named screens that this user can open. */
const PlaceMenu = ({ title, names, describe }) => (
  <MenuGroup title={title}>
    {usePlaces(names).map(({ name, ...row }) => (
      <ListRow key={name} subtitle={describe?.(name)} {...row} />
    ))}
  </MenuGroup>
);

export default PlaceMenu;
