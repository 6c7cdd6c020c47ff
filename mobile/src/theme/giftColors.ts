import { stickerColors } from './momentColors';

/** Gifts share the stickers' paints, with a shade for each, and look the same in every appearance. */
export const giftColors = {
  ...stickerColors,
  redShade: '#D92F57',
  blushShade: '#F2789A',
  gold: '#F5A623',
  goldShade: '#C97A12',
  violetShade: '#6247D9',
  blueShade: '#2A66C9',
  silver: '#DDE2FA',
  silverShade: '#AEB7E6',
  crema: '#D9A273',
};
