import type { FilterId, OverlayColor } from '@meanwhile/contract';

// A Moment looks the same in every appearance, so none of these belongs to a palette.

export const stickerColors = {
  paper: '#FFFFFF',
  ink: '#2B2350',
  red: '#FF4D6D',
  blush: '#FF9DB0',
  orange: '#FF8A3D',
  yellow: '#FFD24A',
  cream: '#FFF0B8',
  green: '#5BBF5A',
  forest: '#2C7D43',
  sky: '#7FD0FF',
  blue: '#3D8BF2',
  violet: '#8B72FF',
  coffee: '#7A4A32',
};

/** `opposite` is the text when `color` is its backdrop. */
export const overlayColors: Record<OverlayColor, { color: string; opposite: string }> = {
  white: { color: '#FFFFFF', opposite: '#141833' },
  black: { color: '#10121F', opposite: '#FFFFFF' },
  indigo: { color: '#5661E0', opposite: '#FFFFFF' },
  amber: { color: '#FFC46B', opposite: '#141833' },
  rose: { color: '#FF8FA6', opposite: '#141833' },
  sky: { color: '#8FD3F7', opposite: '#141833' },
};

/** Each filter is a stack of translucent gradients, each running from top to bottom. */
export const filterLayers: Record<FilterId, string[][]> = {
  golden: [
    ['#FFAE2E29', '#FF8A1F33'],
    ['#FFDF8A66', '#FFDF8A0F', '#B8480000', '#7A2E0047'],
  ],
  dusk: [
    ['#4326B873', '#C93C9B38', '#FF7A3D52'],
    ['#1A0B4A2E', '#1A0B4A0A'],
  ],
  frost: [
    ['#5CB8FF38', '#3D8BF242'],
    ['#F0FAFF66', '#F0FAFF0F', '#F0FAFF0F', '#F0FAFF47'],
  ],
  faded: [
    ['#9C948A52', '#9C948A52'],
    ['#FFF4E038', '#FFF4E024'],
  ],
  rose: [
    ['#FF5C9333', '#E8336F42'],
    ['#FFD6E059', '#FFD6E00A', '#FFD6E01F'],
  ],
  midnight: [
    ['#0E1C7059', '#0E1C7059'],
    ['#02041A8C', '#02041A14', '#02041A14', '#02041A80'],
  ],
};
