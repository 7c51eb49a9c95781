import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {pixelUnit, spacing} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {Divider} from '../Divider';
import {PixelFrame} from '../PixelFrame';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that a virtualised list draws row by row. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: SegmentPosition & {children: ReactNode}): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.segment}>
      <PixelFrame
        borderColor={colors.border}
        fillColor={colors.card}
        style={[
          styles.frame,
          !isFirst && styles.clippedTop,
          !isLast && styles.clippedBottom,
        ]}>
        {!isFirst && (
          <View style={styles.divider}>
            <Divider />
          </View>
        )}
        <View style={styles.content}>{children}</View>
      </PixelFrame>
    </View>
  );
}

const cornerSize = 2 * pixelUnit;

// An inner row's frame extends past the segment, which clips its corners and its edge.
const styles = StyleSheet.create({
  segment: {marginHorizontal: spacing.md, overflow: 'hidden'},
  frame: {paddingHorizontal: pixelUnit, paddingVertical: cornerSize},
  clippedTop: {marginTop: -cornerSize},
  clippedBottom: {marginBottom: -cornerSize},
  divider: {marginHorizontal: 10},
  content: {overflow: 'hidden'},
});
