import type { PhotoSize } from './types';

export const LONGEST_SIDE: Record<PhotoSize, number> = { full: 1600, thumbnail: 160 };
export const JPEG_QUALITY_PERCENT = 80;
