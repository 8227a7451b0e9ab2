import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useApiUrl } from '../api/apiContext';
import { AccountProvider } from '../session/AccountProvider';
import { useSession } from '../session/sessionContext';
import { SignedOutProvider } from '../session/SignedOutProvider';
import { useTheme } from '../ui/theme';
import { AuthStack } from './AuthStack';
import {
  createAuthLinking,
  createMainLinking,
  findInviteToken,
  parseAuthLink,
  parseMainLink,
} from './links';
import { MainStack } from './MainStack';
import { useOpenedLink } from './useOpenedLink';

const TABS_STATE = { routes: [{ name: 'Tabs' }] };
const SIGN_IN_STATE = { routes: [{ name: 'SignIn' }] };
const SIGN_UP_STATE = { routes: [{ name: 'SignIn' }, { name: 'SignUp' }] };
const FIXED_DOCUMENT_TITLE = { enabled: false };

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colorScheme, colors],
  );
}

export function RootNavigator({ basePath }: { basePath: string }): ReactElement | null {
  const apiUrl = useApiUrl();
  const { session } = useSession();
  const link = useOpenedLink();
  const theme = useNavigationTheme();
  if (!link) return null;

  if (session) {
    return (
      <AccountProvider key={session.token} session={session}>
        <NavigationContainer
          theme={theme}
          documentTitle={FIXED_DOCUMENT_TITLE}
          linking={createMainLinking(apiUrl, basePath)}
          initialState={parseMainLink(link.destinationUrl) ?? TABS_STATE}
        >
          <MainStack />
        </NavigationContainer>
      </AccountProvider>
    );
  }

  const inviteToken = findInviteToken(link.destinationUrl);
  return (
    <SignedOutProvider key={inviteToken}>
      <NavigationContainer
        theme={theme}
        documentTitle={FIXED_DOCUMENT_TITLE}
        linking={createAuthLinking(basePath)}
        initialState={parseAuthLink(link.url) ?? (inviteToken ? SIGN_UP_STATE : SIGN_IN_STATE)}
      >
        <AuthStack inviteToken={inviteToken} />
      </NavigationContainer>
    </SignedOutProvider>
  );
}
