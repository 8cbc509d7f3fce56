import ListRow from './ListRow';
import Sheet from './Sheet';

/** A sheet of `[{title, subtitle?, icon, danger?, writes?, onPress}]`; falsy entries are skipped. */
const ActionMenu = ({ actions, onClose, ...sheet }) => (
  <Sheet flush onClose={onClose} {...sheet}>
    {actions.filter(Boolean).map(({ danger, onPress, ...row }) => (
      <ListRow
        key={row.title}
        chevron={false}
        tone={danger ? 'danger' : 'brand'}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...row}
      />
    ))}
  </Sheet>
);

export default ActionMenu;
