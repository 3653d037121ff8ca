import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { commonStyles } from './commonStyles';

interface FrameSize {
  readonly width: number;
  readonly height: number;
}

const FrameSizeContext = createContext<FrameSize>({ width: 0, height: 0 });

export function FrameSizeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [size, setSize] = useState<FrameSize>(() => Dimensions.get('window'));
  return (
    <View style={commonStyles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <FrameSizeContext value={size}>{children}</FrameSizeContext>
    </View>
  );
}

/** The size of the window without the keyboard. */
export function useFrameSize(): FrameSize {
  return useContext(FrameSizeContext);
}
