import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';

export function renderApp(api, deviceServices) {
  // HTTP replies and timers update the whole app at any time, outside an act scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return renderAsync(<App apiUrl={api.url} deviceServices={deviceServices} />);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function signIn(api, session) {
  api.setReplies('POST /auth/login', { body: session });
  api.setReplies('GET /me', { body: session.user });
  fireEvent.changeText(await screen.findByLabelText('Email'), session.user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'test password 1');
  await pressButton('Sign in');
}

export async function signOut() {
  await pressButton(/^Profile/);
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('button', { name: 'Sign in' });
}
