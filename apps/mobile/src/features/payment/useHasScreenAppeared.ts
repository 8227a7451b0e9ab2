import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useMainNavigation } from '../../navigation/routes';

/**
 * False on iOS until the screen's opening transition has ended. Checkout is a modal there, and a
 * browser that is presented before its dismissal is dismissed with it.
 */
export function useHasScreenAppeared(): boolean {
  const navigation = useMainNavigation();
  const [hasAppeared, setHasAppeared] = useState(Platform.OS !== 'ios');
  useLayoutEffect(
    () => navigation.addListener('transitionEnd', () => setHasAppeared(true)),
    [navigation],
  );
  return hasAppeared;
}
