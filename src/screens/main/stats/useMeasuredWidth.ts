import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's width, 0 until it is laid out, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [
  number,
  (event: LayoutChangeEvent) => void,
] {
  const [width, setWidth] = useState(0);
  // A hidden tab may report 0, which must not discard the drawing.
  return [
    width,
    ({nativeEvent: {layout}}) => setWidth(Math.floor(layout.width) || width),
  ];
}
