import { emailSchema } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import { commonText } from '@escape-room/i18n/server/common';
import { deletionRequestText } from '@escape-room/i18n/server/deletionRequest';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/rateLimiter';
import { getPageLanguage } from '../../http/requestLanguage';
import { Form } from '../../pages/Form';
import { FormField } from '../../pages/FormField';
import { PUBLIC_ROUTE } from '../../pages/publicRoute';
import { registerFormPage, type FormState } from '../../pages/registerFormPage';
import { registerFormRoute } from '../../pages/registerFormRoute';
import { sendMessagePage } from '../../pages/sendMessagePage';
import { confirmDeletion, findDeletionSummary, type DeletionSummary } from './deletionTokens';
import { DELETION_CONFIRMATION_PATH, requestDeletionLink } from './requestDeletionLink';

export const DELETION_REQUEST_PATH = '/delete-account';
const RESULT_PATHS = { linkSent: '/delete-account/sent', confirmed: '/delete-account/confirmed' };

const tokenInputSchema = z.object({ token: z.string() }).catch({ token: '' });

function sendForm(reply: FastifyReply, state: FormState): FastifyReply {
  const language = getPageLanguage(reply.request);
  const { form: text, consequences } = deletionRequestText[language];
  return sendMessagePage(
    reply,
    text,
    <>
      <Form language={language} failure={state.failure} submitLabel={text.action}>
        <FormField
          name="email"
          state={state}
          label={text.emailLabel}
          error={commonText[language].emailError}
          type="email"
          autoComplete="email"
          required
        />
      </Form>
      <p className="muted">{consequences.erasedData}</p>
      <p className="muted">{consequences.retainedData}</p>
    </>,
  );
}

function sendInvalidLinkPage(reply: FastifyReply): FastifyReply {
  const text = deletionRequestText[getPageLanguage(reply.request)].invalidLink;
  return sendMessagePage(
    reply.code(400),
    text,
    <a className="button" href={DELETION_REQUEST_PATH}>
      {text.action}
    </a>,
  );
}

function sendConfirmationPage(
  reply: FastifyReply,
  summary: DeletionSummary,
  token: string,
): FastifyReply {
  const language = getPageLanguage(reply.request);
  const { confirmation: text, consequences } = deletionRequestText[language];
  return sendMessagePage(
    reply,
    text,
    <form method="post" action={DELETION_CONFIRMATION_PATH}>
      <dl className="account-summary">
        <dt>{text.accountLabel}</dt>
        <dd>{summary.email}</dd>
        <dt>{text.balanceLabel}</dt>
        <dd>{formatMoney(summary.balanceCents, language)}</dd>
        <dt>{text.bookingsLabel}</dt>
        <dd>{summary.upcomingBookingCount}</dd>
      </dl>
      <p className="muted">{consequences.erasedData}</p>
      <p className="muted">{consequences.retainedData}</p>
      <input type="hidden" name="token" value={token} />
      <button className="button destructive" type="submit">
        {text.action}
      </button>
    </form>,
  );
}

export function registerDeletionPages(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'pool' | 'clock'>,
): void {
  registerFormPage(server, {
    path: DELETION_REQUEST_PATH,
    schema: z.object({ email: emailSchema }),
    sendForm,
    async submitForm({ email }, request) {
      await requestDeletionLink(dependencies, email, getClientNetwork(request.ip));
      return RESULT_PATHS.linkSent;
    },
  });

  // Does not consume the token, because mail scanners fetch links.
  server.get(DELETION_CONFIRMATION_PATH, PUBLIC_ROUTE, async (request, reply) => {
    const { token } = tokenInputSchema.parse(request.query);
    const summary = await findDeletionSummary(dependencies, token);
    return summary ? sendConfirmationPage(reply, summary, token) : sendInvalidLinkPage(reply);
  });
  registerFormRoute(server, DELETION_CONFIRMATION_PATH, async (request, reply) => {
    const { token } = tokenInputSchema.parse(request.body);
    const isConfirmed = await confirmDeletion(dependencies, token);
    return isConfirmed ? reply.redirect(RESULT_PATHS.confirmed, 303) : sendInvalidLinkPage(reply);
  });

  for (const result of ['linkSent', 'confirmed'] as const) {
    server.get(RESULT_PATHS[result], PUBLIC_ROUTE, (request, reply) =>
      sendMessagePage(reply, deletionRequestText[getPageLanguage(request)][result]),
    );
  }
}
