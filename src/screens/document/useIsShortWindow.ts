import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 480;

/** True for a phone on its side. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_TALL_HEIGHT && width > 1.5 * height;
}
