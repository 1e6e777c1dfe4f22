import { useWindowDimensions } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { SCREEN_MARGIN } from '../styles/metrics';
import { MAX_FONT_SCALE } from '../styles/typography';

export interface ScreenLayout {
  /** The window's width between the screen margins. */
  contentWidth: number;
  windowHeight: number;
  fontScale: number;
  /** A small phone: a sheet has little room above the keyboard. */
  isShort: boolean;
  /** A small phone, or enlarged text: rows cannot hold three columns. */
  isNarrow: boolean;
  /** Much enlarged text: controls go one below the other. */
  isStacked: boolean;
}

export function useScreenLayout(): ScreenLayout {
  // Also renders again when the font scale changes.
  const { width, height } = useWindowDimensions();
  const fontScale = Math.min(useServices().getFontScale(), MAX_FONT_SCALE);
  const contentWidth = width - 2 * SCREEN_MARGIN;
  const relativeWidth = contentWidth / fontScale;
  return {
    contentWidth,
    windowHeight: height,
    fontScale,
    isShort: height < 700,
    isNarrow: relativeWidth < 325,
    isStacked: relativeWidth < 270,
  };
}
