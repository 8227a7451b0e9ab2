import { useEffect, type ReactNode } from 'react';
import { useProfile } from '../../api/profile';
import { useMainNavigation } from '../../navigation/routes';

/** Sends any other account to Profile, as after a typed URL or a revoked permission. */
export function GameMasterGuard({ children }: { children: ReactNode }): ReactNode {
  const navigation = useMainNavigation();
  const { isGameMaster } = useProfile();
  useEffect(() => {
    if (!isGameMaster) navigation.popTo('Tabs', { screen: 'Profile' });
  }, [isGameMaster, navigation]);
  return isGameMaster ? children : null;
}
