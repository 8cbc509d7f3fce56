import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  ContractStatusPill,
  Divider,
  Row,
  Tap,
  Text,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import Progress from './Progress';
import RecentMisses from './RecentMisses';

const ContractCard = ({ contract }) => {
  const open = useOpen();
  const { id, number, beneficiaryName, status, recentlyMissed } = contract;
  return (
    <Card flush>
      <Tap
        style={styles.summary}
        onPress={() => open('ContractDetail', { id })}
      >
        <Row align="flex-start">
          <Column fill gap={0}>
            <Text variant="heading" numberOfLines={2}>
              {beneficiaryName}
            </Text>
            <Text variant="caption" color="muted">
              {number}
            </Text>
          </Column>
          <ContractStatusPill status={status} />
        </Row>
        <Progress figures={contract} />
      </Tap>
      {recentlyMissed > 0 && (
        <>
          <Divider />
          <RecentMisses contractId={id} count={recentlyMissed} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { padding: space.gutter, gap: space.md },
});

export default ContractCard;
