import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme';

/** What lies at the foot of a screen: 'tabBar', 'homeBar' or its own 'footer'. */
export const BottomEdgeContext = createContext('homeBar');

/** The height that the tab bar or the home bar covers. */
export function useBottomInset() {
  const edge = useContext(BottomEdgeContext);
  const {bottom} = useSafeAreaInsets();
  return {tabBar: bottom + sizes.tabBar, homeBar: bottom, footer: 0}[edge];
}

/** The padding that lets the end of a list scroll clear of whatever covers it. */
export const useBottomClearance = ({floatingButton} = {}) =>
  useBottomInset() +
  spacing.lg +
  (floatingButton ? sizes.control + spacing.md : 0);
