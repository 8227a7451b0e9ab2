import { HOUR_MS, idSchema } from '@escape-room/contract';
import { reviewReportText } from '@escape-room/i18n/server/reviewReport';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimiter';
import { defineJob, enqueueJob } from '../../jobs/job';
import { STAFF_MAIL_POLICY } from '../../jobs/jobPolicies';
import { OPERATOR_LANGUAGE } from '../../mail/operatorLanguage';
import { renderMail } from '../../mail/renderMail';
import { getOtherAuthorId } from './getOtherAuthorId';

const REPORT_LIMIT: RateLimit = {
  name: 'review_reports_per_user',
  maxCount: 20,
  windowMs: HOUR_MS,
};

export const sendReviewReportJob = defineJob(
  'send_review_report',
  z.object({ reviewId: idSchema }),
  STAFF_MAIL_POLICY,
);

/** Mails the operator once for each reporter of a review. */
export async function reportReview(
  { database, pool }: Dependencies<'database' | 'pool'>,
  reporterId: string,
  reviewId: string,
): Promise<void> {
  await consumeRateLimit(pool, REPORT_LIMIT, reporterId);
  await database.transaction().execute(async (transaction) => {
    await getOtherAuthorId(transaction, reporterId, reviewId, 'id');
    const newReport = await transaction
      .insertInto('reviewReports')
      .values({ reviewId, reporterId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('reviewId')
      .executeTakeFirst();
    if (newReport) await enqueueJob(transaction, sendReviewReportJob, { reviewId });
  });
}

export async function sendReviewReport(
  { database, config, mailSender }: Dependencies<'database' | 'config' | 'mailSender'>,
  reviewId: string,
): Promise<void> {
  const review = await database
    .selectFrom('reviews')
    .innerJoin('rooms', 'rooms.id', 'reviews.roomId')
    .innerJoin('venues', 'venues.id', 'rooms.venueId')
    .select(['stars', 'text', 'rooms.name as roomName', 'venues.name as venueName'])
    .where('reviews.id', '=', reviewId)
    .where('isHidden', '=', false)
    .executeTakeFirst();
  if (!review) return;

  const text = reviewReportText[OPERATOR_LANGUAGE];
  await mailSender.sendMail({
    to: config.operatorEmail,
    ...renderMail({
      language: OPERATOR_LANGUAGE,
      subject: text.formatSubject(review.roomName),
      paragraphs: [text.instructions, `npm run backoffice -- hide-review ${reviewId}`],
      details: [
        { label: text.venue, value: review.venueName },
        { label: text.stars, value: String(review.stars) },
        // A quoted single line cannot imitate the instructions above it.
        { label: text.reviewText, value: JSON.stringify(review.text) },
      ],
    }),
  });
}
