import { Dimensions, useWindowDimensions } from 'react-native';

/** A phone scales text to the user's chosen size by itself. */
export const textSize = (points: number): number => points;

/** The screen's height, as if text had its normal size. The keyboard does not change it. */
export function useRoomForText(): number {
  const { fontScale } = useWindowDimensions();
  return Dimensions.get('screen').height / fontScale;
}
