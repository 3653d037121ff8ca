import { Platform } from 'react-native';

/** Defines tests in one system's Jest project only. */
export function describeOn(system: 'android' | 'ios', defineTests: () => void) {
  if (Platform.OS === system) describe(`on ${system}`, defineTests);
}
