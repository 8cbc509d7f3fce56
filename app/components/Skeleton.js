import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { space, useTheme } from '../config/theme';
import Card from './Card';
import Column from './Column';
import Divider from './Divider';
import { DRIVER, play } from './motion';
import Row from './Row';

const Bone = ({ width = '100%', height = 12 }) => {
  const backgroundColor = useTheme().tones.neutral.tint;
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(12, height / 2),
        backgroundColor,
      }}
    />
  );
};

const RowBones = () => (
  <Row gap={space.md}>
    <Bone width={42} height={42} />
    <Column fill gap={space.sm}>
      <Bone width="60%" />
      <Bone width="35%" height={10} />
    </Column>
  </Row>
);

const CardBones = () => (
  <>
    <Row spread>
      <Bone width={70} />
      <Bone width={84} height={22} />
    </Row>
    <RowBones />
    <Divider />
    <Row spread>
      <Bone width="30%" />
      <Bone width="25%" />
    </Row>
  </>
);

const BlockBones = () => (
  <>
    <Bone width="40%" />
    <Bone height={140} />
  </>
);

const SHAPES = { row: RowBones, card: CardBones, block: BlockBones };

/** Stands in for what is loading. `shape` is row, card or block. */
const Skeleton = ({ shape = 'row', count = 5 }) => {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fades = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        isInteraction: false,
        ...DRIVER,
      }),
    );
    return play(Animated.loop(Animated.sequence(fades)));
  }, [opacity]);
  const Shape = SHAPES[shape];
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <Column>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index}>
            <Shape />
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
};

export default Skeleton;
