import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, TAB_BAR_HEIGHT} from '../theme/metrics';

const MIN_BOTTOM_MARGIN = 12;

/** The floating tab bar's bottom margin, and the space that a tab screen leaves free for it. */
export function useTabBarLayout() {
  const bottomMargin = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  return {bottomMargin, clearance: bottomMargin + TAB_BAR_HEIGHT + CARD_GAP};
}
