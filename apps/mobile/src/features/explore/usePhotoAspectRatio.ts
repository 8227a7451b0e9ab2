import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, POSTER_ASPECT_RATIO, SCREEN_GUTTER } from '../../ui/theme';

/** The header, the filters, a card's text and times, and the tab bar. */
const NON_PHOTO_HEIGHT = 448;
const MAX_ASPECT_RATIO = 2.4;

/** Crops a card's photo in a short window, so that the first card's times are above the tab bar. */
export function usePhotoAspectRatio(): number {
  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(width, MAX_COLUMN_WIDTH) - 2 * SCREEN_GUTTER;
  const availableHeight = Math.max(height - NON_PHOTO_HEIGHT, photoWidth / MAX_ASPECT_RATIO);
  return Math.max(POSTER_ASPECT_RATIO, photoWidth / availableHeight);
}
