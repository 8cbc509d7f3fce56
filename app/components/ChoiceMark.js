import Icon from './Icon';

const ONE = ['ellipse-outline', 'checkmark-circle'];
const SEVERAL = ['square-outline', 'checkbox'];

/** The tick of a row that can be chosen: round for one choice, square for `multiple`. */
const ChoiceMark = ({ selected, multiple, size = 24 }) => (
  <Icon
    name={(multiple ? SEVERAL : ONE)[selected ? 1 : 0]}
    size={size}
    color={selected ? 'brand' : 'muted'}
  />
);

export default ChoiceMark;
