import { Children, Fragment } from 'react';
import Divider from './Divider';
import Section from './Section';

/** Rows in one card with lines between them; nothing when there are no rows. */
const MenuGroup = ({ children, ...section }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Section flush {...section}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Section>
  );
};

export default MenuGroup;
