import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that is given the handler, or null until it is laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: {width, height},
      },
    }: LayoutChangeEvent) => {
      // A screen behind another can measure as nothing.
      if (width > 0 && height > 0) {
        setSize(known =>
          known?.width === width && known.height === height
            ? known
            : {width, height},
        );
      }
    },
    [],
  );
  return [size, onLayout] as const;
}
