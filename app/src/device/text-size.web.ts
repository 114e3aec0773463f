// Styles are in pixels, which ignore the browser's font size setting unless they are scaled.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textSize = (points: number): number => points * scale;

const room = innerHeight / scale;

export const useRoomForText = (): number => room;
export const useTextScale = (): number => scale;
