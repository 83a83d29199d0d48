import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it has been laid out. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A screen that another covers is laid out at 0 on the web.
  return [width, ({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)];
}
