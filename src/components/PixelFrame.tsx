import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {pixelUnit} from '../theme/metrics';

interface PixelFrameProps extends ViewProps {
  borderColor: string;
  fillColor: string;
  /** Adds the darker lower edge of a raised button. */
  edgeColor?: string;
}

/** A box with two-step corners: two crossed rectangles over a third that shows at the corners. */
export function PixelFrame({
  borderColor,
  fillColor,
  edgeColor,
  children,
  ...viewProps
}: PixelFrameProps): ReactElement {
  const rectangleColors = {borderColor, backgroundColor: fillColor};
  return (
    <View {...viewProps}>
      <View style={[styles.corners, {backgroundColor: borderColor}]} />
      <View style={[styles.wideRectangle, rectangleColors]} />
      <View style={[styles.tallRectangle, rectangleColors]} />
      {edgeColor !== undefined && (
        <>
          <View style={[styles.upperEdge, {backgroundColor: edgeColor}]} />
          <View style={[styles.lowerEdge, {backgroundColor: edgeColor}]} />
        </>
      )}
      {children}
    </View>
  );
}

const oneStep = pixelUnit;
const twoSteps = 2 * pixelUnit;
const layer = {position: 'absolute', pointerEvents: 'none'} as const;

const styles = StyleSheet.create({
  corners: {...layer, inset: oneStep},
  wideRectangle: {
    ...layer,
    top: twoSteps,
    bottom: twoSteps,
    left: 0,
    right: 0,
    borderLeftWidth: oneStep,
    borderRightWidth: oneStep,
  },
  tallRectangle: {
    ...layer,
    top: 0,
    bottom: 0,
    left: twoSteps,
    right: twoSteps,
    borderTopWidth: oneStep,
    borderBottomWidth: oneStep,
  },
  upperEdge: {
    ...layer,
    bottom: twoSteps,
    left: oneStep,
    right: oneStep,
    height: oneStep,
  },
  lowerEdge: {
    ...layer,
    bottom: oneStep,
    left: twoSteps,
    right: twoSteps,
    height: oneStep,
  },
});
