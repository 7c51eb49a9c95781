import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {pixelUnit} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {useAnimationClock} from '../../../utils/useAnimationClock';

const BOX_SIZE = 72;
const PARTICLE_SIZE = 2 * pixelUnit;
const PARTICLE_COUNT = 12;
const PARTICLE_COLORS = ['learning', 'everyday', 'exercise', 'region'] as const;
const DURATION_MS = 1000;
const JUMP_HEIGHT = 12;

function snapToGrid(length: number): number {
  return Math.round(length / pixelUnit) * pixelUnit;
}

/** The pin bounces while confetti spreads into a ring. With reduced motion, only the last frame shows. */
export function PinAnimation({
  isMotionReduced,
}: {
  isMotionReduced: boolean;
}): ReactElement {
  const colors = useColors();
  const {timeMs} = useAnimationClock('pin', isMotionReduced ? 0 : DURATION_MS);
  const remainingFraction = isMotionReduced ? 0 : 1 - timeMs / DURATION_MS;
  const spread = 1 - remainingFraction ** 3;
  const jumpHeight =
    JUMP_HEIGHT *
    remainingFraction *
    Math.abs(Math.sin(3 * Math.PI * remainingFraction));
  return (
    <View aria-hidden style={styles.box}>
      {Array.from({length: PARTICLE_COUNT}, (_, index) => {
        const angle = (2 * Math.PI * (index + 0.5)) / PARTICLE_COUNT;
        const radius = spread * (BOX_SIZE / 2 - (index % 2) * 6);
        const colorName = PARTICLE_COLORS[index % PARTICLE_COLORS.length]!;
        const transform = [
          {translateX: snapToGrid(radius * Math.cos(angle))},
          {translateY: snapToGrid(radius * Math.sin(angle))},
        ];
        return (
          <View
            key={index}
            style={[
              styles.particle,
              {backgroundColor: colors[colorName], transform},
            ]}
          />
        );
      })}
      <View style={{transform: [{translateY: -snapToGrid(jumpHeight)}]}}>
        <Badge badgeAsset="districts_1" size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  particle: {position: 'absolute', width: PARTICLE_SIZE, height: PARTICLE_SIZE},
});
