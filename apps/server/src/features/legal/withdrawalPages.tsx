import { MAX_USER_NAME_LENGTH } from '@escape-room/contract';
import { commonText } from '@escape-room/i18n/server/common';
import { withdrawalText } from '@escape-room/i18n/server/withdrawal';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { parseInput } from '../../http/parseInput';
import { getClientNetwork } from '../../http/rateLimiter';
import { getPageLanguage } from '../../http/requestLanguage';
import { Form } from '../../pages/Form';
import { FormField } from '../../pages/FormField';
import { PUBLIC_ROUTE } from '../../pages/publicRoute';
import { registerFormPage, type FormState } from '../../pages/registerFormPage';
import { sendMessagePage } from '../../pages/sendMessagePage';
import {
  createWithdrawalRequest,
  MAX_BOOKING_REFERENCE_LENGTH,
  MAX_WITHDRAWAL_COMMENT_LENGTH,
  requestCodeSchema,
  withdrawalFormSchema,
} from './withdrawalRequests';

const RECEIPT_PATH = '/withdrawal/received';

const receiptQuerySchema = z.object({ code: requestCodeSchema });

function sendForm(reply: FastifyReply, state: FormState): FastifyReply {
  const language = getPageLanguage(reply.request);
  const { form: text, labels } = withdrawalText[language];
  return sendMessagePage(
    reply,
    text,
    <Form language={language} failure={state.failure} submitLabel={text.action}>
      <FormField
        name="name"
        state={state}
        label={labels.name}
        error={text.formatNameError(MAX_USER_NAME_LENGTH)}
        autoComplete="name"
        required
      />
      <FormField
        name="email"
        state={state}
        label={labels.email}
        hint={text.emailHint}
        error={commonText[language].emailError}
        type="email"
        autoComplete="email"
        required
      />
      <FormField
        name="bookingCode"
        state={state}
        label={text.formatOptionalLabel(labels.bookingCode)}
        hint={text.bookingCodeHint}
        error={text.formatLengthError(MAX_BOOKING_REFERENCE_LENGTH)}
        autoComplete="off"
        autoCapitalize="characters"
      />
      <FormField
        name="comment"
        state={state}
        label={text.formatOptionalLabel(labels.comment)}
        error={text.formatLengthError(MAX_WITHDRAWAL_COMMENT_LENGTH)}
        isMultiline
      />
    </Form>,
  );
}

export function registerWithdrawalPages(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'pool' | 'clock'>,
): void {
  registerFormPage(server, {
    path: '/withdrawal',
    schema: withdrawalFormSchema,
    sendForm,
    async submitForm(form, request) {
      const requestCode = await createWithdrawalRequest(
        dependencies,
        form,
        getPageLanguage(request),
        getClientNetwork(request.ip),
      );
      return `${RECEIPT_PATH}?code=${requestCode}`;
    },
  });

  server.get(RECEIPT_PATH, PUBLIC_ROUTE, (request, reply) => {
    const { code } = parseInput(receiptQuerySchema, request.query, 'query');
    const { receiptPage, nextSteps } = withdrawalText[getPageLanguage(request)];
    return sendMessagePage(
      reply,
      receiptPage,
      <>
        <p className="request-code">{code}</p>
        <p>{nextSteps}</p>
      </>,
    );
  });
}
