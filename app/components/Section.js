import { StyleSheet } from 'react-native';
import { space } from '../config/theme';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** A heading over a card, or over `bare` children. `action` is a button's props. */
const Section = ({ title, hint, action, bare, flush, children }) => (
  <Column gap={space.sm}>
    {Boolean(title) && (
      <Row style={styles.heading}>
        <Column fill gap={0}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {Boolean(hint) && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </Column>
        {action && <Button variant="plain" style={styles.action} {...action} />}
      </Row>
    )}
    {bare ? children : <Card flush={flush}>{children}</Card>}
  </Column>
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs },
  action: { marginVertical: -space.sm, marginEnd: -space.sm },
});

export default Section;
