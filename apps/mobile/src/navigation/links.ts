import {
  findFocusedRoute,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { AUTH_PATHS, MAIN_PATHS, type AuthParamList, type MainParamList } from './routes';

const APP_SCHEME_PREFIX = 'escaperoom://';
const BROWSER_APP_PATH = '/app';
const LINK_PREFIX_PATTERN = new RegExp(
  `^(${APP_SCHEME_PREFIX}|https?://[^/]+(${BROWSER_APP_PATH}\\b)?)`,
);

// initialRouteName puts that screen under a linked one, so that Back has a destination.
const AUTH_CONFIG = { initialRouteName: 'SignIn', screens: AUTH_PATHS } as const;
const MAIN_CONFIG = { initialRouteName: 'Tabs', screens: MAIN_PATHS } as const;

function getLinkPath(url: string): string {
  return url.replace(LINK_PREFIX_PATTERN, '').replace(/#.*/, '');
}

/** Returns undefined unless url names a screen that needs a session. */
export function parseMainLink(url: string): InitialState | undefined {
  return getStateFromPath<MainParamList>(getLinkPath(url), MAIN_CONFIG);
}

export function parseAuthLink(url: string): InitialState | undefined {
  return getStateFromPath<AuthParamList>(getLinkPath(url), AUTH_CONFIG);
}

export function findInviteToken(url: string): string | null {
  const state = parseMainLink(url);
  const route = state && findFocusedRoute(state);
  return route?.name === 'JoinGroup' ? (route.params as MainParamList['JoinGroup']).token : null;
}

export function createMainLinking(apiUrl: string, basePath: string): LinkingOptions<MainParamList> {
  return {
    prefixes: [APP_SCHEME_PREFIX, apiUrl + BROWSER_APP_PATH, apiUrl],
    config: { ...MAIN_CONFIG, path: basePath },
  };
}

/** Has no prefixes: it only keeps the browser's URL and history in step with the screen. */
export function createAuthLinking(basePath: string): LinkingOptions<AuthParamList> {
  return { prefixes: [], config: { ...AUTH_CONFIG, path: basePath } };
}
