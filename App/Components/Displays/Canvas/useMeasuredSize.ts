import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './Scene';

const BEFORE_LAYOUT: Size = { width: 360, height: 360 };

/** A view's size. It keeps the last one while its screen is hidden, when browsers report none. */
export function useMeasuredSize(): { size: Size; measured: boolean; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return { size: size ?? BEFORE_LAYOUT, measured: size !== null, onLayout };
}
