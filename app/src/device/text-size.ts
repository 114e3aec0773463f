import { Dimensions, useWindowDimensions } from 'react-native';

/** A phone scales text to the user's chosen size by itself. */
export const textSize = (points: number): number => points;

/** The screen's height, as if text had its normal size. The keyboard does not change it. */
export function useRoomForText(): number {
  return Dimensions.get('screen').height / useTextScale();
}

export const useTextScale = (): number => useWindowDimensions().fontScale;
