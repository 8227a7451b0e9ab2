import { authEndpoints, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@escape-room/contract';
import { passwordResetText } from '@escape-room/i18n/server/passwordReset';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { getPageLanguage } from '../../http/requestLanguage';
import { registerFormRoute } from '../../pages/registerFormRoute';
import { sendPage } from '../../pages/sendPage';
import { getClient } from './client';
import { resetPassword } from './resetPassword';
import { findUserByResetToken } from './resetTokens';

export const RESET_PAGE_PATH = '/reset-password';

const formSchema = authEndpoints.confirmPasswordReset.body;
const tokenInputSchema = z.object({ token: formSchema.shape.token }).catch({ token: '' });

function sendResult(
  { config }: Dependencies<'config'>,
  reply: FastifyReply,
  result: 'success' | 'invalidLink',
): FastifyReply {
  const language = getPageLanguage(reply.request);
  const { title, message, action } = passwordResetText[language][result];
  return sendPage(reply.code(result === 'success' ? 200 : 400), {
    language,
    title,
    content: (
      <>
        <h1>{title}</h1>
        <p>{message}</p>
        <a className="button" href={`${config.browserAppUrl}/`}>
          {action}
        </a>
      </>
    ),
  });
}

/** Does not consume the token, because mail scanners fetch links. */
async function sendForm(
  dependencies: Dependencies<'database' | 'clock' | 'config'>,
  reply: FastifyReply,
  { input, isPasswordInvalid }: { input: unknown; isPasswordInvalid: boolean },
): Promise<FastifyReply> {
  const { database, clock } = dependencies;
  const { token } = tokenInputSchema.parse(input);
  const user = await findUserByResetToken(database, token, clock.getCurrentTime());
  if (!user) return sendResult(dependencies, reply, 'invalidLink');

  const language = getPageLanguage(reply.request);
  const text = passwordResetText[language].form;
  return sendPage(reply.code(isPasswordInvalid ? 400 : 200), {
    language,
    title: text.title,
    content: (
      <>
        <h1>{text.title}</h1>
        <form method="post" action={RESET_PAGE_PATH}>
          <input type="hidden" name="token" value={token} />
          <label>
            {text.emailLabel}
            <input type="email" autoComplete="username" value={user.email} readOnly />
          </label>
          <div>
            <label>
              {text.passwordLabel}
              <input
                type="password"
                name="password"
                autoComplete="new-password"
                minLength={MIN_PASSWORD_LENGTH}
                required
                autoFocus
                aria-invalid={isPasswordInvalid}
                aria-describedby="password-rule"
              />
            </label>
            <span id="password-rule" className={isPasswordInvalid ? 'error' : 'muted'}>
              {text.formatPasswordRule(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)}
            </span>
          </div>
          <button className="button" type="submit">
            {text.action}
          </button>
          <p className="muted">{text.signOutNotice}</p>
        </form>
      </>
    ),
  });
}

export function registerResetPage(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'pool' | 'clock' | 'config'>,
): void {
  server.get(RESET_PAGE_PATH, { config: { access: 'public' } }, (request, reply) =>
    sendForm(dependencies, reply, { input: request.query, isPasswordInvalid: false }),
  );
  registerFormRoute(server, RESET_PAGE_PATH, async (request, reply) => {
    const { data: form } = formSchema.safeParse(request.body);
    if (!form) {
      return sendForm(dependencies, reply, { input: request.body, isPasswordInvalid: true });
    }
    const isReset = await resetPassword(dependencies, form, getClient(request));
    return sendResult(dependencies, reply, isReset ? 'success' : 'invalidLink');
  });
}
