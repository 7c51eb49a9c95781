import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/themes';
import {useReducedMotion} from '../utils/useReducedMotion';

const DOT_INDEXES = [0, 1, 2];
const FRAME_DURATION_MS = 180;

/** Three squares that hop in turn. */
export function Spinner({color = 'accent'}: {color?: ColorName}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [raisedIndex, setRaisedIndex] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const timer = setInterval(
      () => setRaisedIndex(index => (index + 1) % DOT_INDEXES.length),
      FRAME_DURATION_MS,
    );
    return () => clearInterval(timer);
  }, [isMotionReduced]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.row}>
      {DOT_INDEXES.map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            {backgroundColor: colors[color]},
            index === raisedIndex && styles.raised,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, height: 24},
  dot: {width: 6, height: 6},
  raised: {transform: [{translateY: -4}]},
});
