import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

/** True on the smallest phones, and on larger ones with enlarged text. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowScreen;
}
