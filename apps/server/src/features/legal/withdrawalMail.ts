import { COUNTRY_CONFIG, LAUNCH_COUNTRY, type Language } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { withdrawalText } from '@escape-room/i18n/server/withdrawal';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { WithdrawalRequests } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { OPERATOR_LANGUAGE } from '../../mail/operatorLanguage';
import { renderMail } from '../../mail/renderMail';
import { formatRequestCode, mailWithdrawalReceiptJob } from './withdrawalRequests';

const OPERATOR_TIME_ZONE = COUNTRY_CONFIG[LAUNCH_COUNTRY].timeZone;

type MailDependencies = Dependencies<'database' | 'config' | 'mailSender'>;
type WithdrawalRequest = Selectable<WithdrawalRequests>;

function findRequest(database: Database, id: string): Promise<WithdrawalRequest | undefined> {
  return database
    .selectFrom('withdrawalRequests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

function listReceiptDetails(
  { requestNumber, createdAt }: WithdrawalRequest,
  language: Language,
): { label: string; value: string }[] {
  const { labels } = withdrawalText[language];
  const receivedAt = (['numericDate', 'time'] as const).map((style) =>
    formatDateTime(createdAt, OPERATOR_TIME_ZONE, language, style),
  );
  return [
    { label: labels.requestCode, value: formatRequestCode(requestNumber) },
    { label: labels.receivedAt, value: receivedAt.join(', ') },
  ];
}

/** The receipt is a second job, so that its failure does not repeat the operator's mail. */
export async function mailWithdrawalNotice(
  { database, config, mailSender }: MailDependencies,
  requestId: string,
): Promise<void> {
  const request = await findRequest(database, requestId);
  if (!request) return;
  const { labels, noticeMail } = withdrawalText[OPERATOR_LANGUAGE];
  const formDetails = (['name', 'email', 'bookingCode', 'comment'] as const)
    .map((fieldName) => ({ label: labels[fieldName], value: request[fieldName] }))
    .filter(({ value }) => value);
  await mailSender.sendMail({
    to: config.operatorEmail,
    replyTo: request.email,
    ...renderMail({
      language: OPERATOR_LANGUAGE,
      subject: noticeMail.formatSubject(formatRequestCode(request.requestNumber)),
      paragraphs: [noticeMail.instructions],
      details: [...listReceiptDetails(request, OPERATOR_LANGUAGE), ...formDetails],
    }),
  });
  await enqueueJob(database, mailWithdrawalReceiptJob, { requestId });
}

/** Quotes none of the form's text, because anyone can submit it for any address. */
export async function mailWithdrawalReceipt(
  { database, config, mailSender }: MailDependencies,
  requestId: string,
): Promise<void> {
  const request = await findRequest(database, requestId);
  if (!request) return;
  const { language } = request;
  const { receiptMail, nextSteps } = withdrawalText[language];
  // The erasure of the requester's account empties email.
  if (request.email) {
    await mailSender.sendMail({
      to: request.email,
      replyTo: config.operatorEmail,
      ...renderMail({
        language,
        subject: receiptMail.formatSubject(formatRequestCode(request.requestNumber)),
        paragraphs: [nextSteps],
        details: listReceiptDetails(request, language),
        footnote: receiptMail.footnote,
      }),
    });
  }
  await database.deleteFrom('withdrawalRequests').where('id', '=', requestId).execute();
}
