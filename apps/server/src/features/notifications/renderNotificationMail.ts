import type { Language, Notification } from '@escape-room/contract';
import { formatNotification } from '@escape-room/i18n';
import { notificationMailText } from '@escape-room/i18n/server/notificationMail';
import { renderMail } from '../../mail/renderMail';
import type { MailContent } from '../../services/MailSender';

function getLink(
  { kind, refType, refId, details }: Notification,
  language: Language,
): { label: string; path: string } {
  const text = notificationMailText[language];
  if (kind === 'review_prompt')
    return { label: text.reviewLink, path: `/bookings/${refId}/review` };
  switch (refType) {
    case 'booking':
      return { label: text.bookingLink, path: `/bookings/${refId}` };
    case 'group':
      return { label: text.groupLink, path: `/groups/${refId}` };
    case 'room':
      return { label: text.roomLink, path: `/rooms/${refId}?date=${details.date}` };
    case 'balance_entry':
      return { label: text.balanceLink, path: '/profile/balance' };
  }
}

export function renderNotificationMail(
  notification: Notification,
  language: Language,
  browserAppUrl: string,
): MailContent {
  const { title, body } = formatNotification(notification, language);
  const { label, path } = getLink(notification, language);
  return renderMail({
    language,
    subject: title,
    paragraphs: [body],
    action: { label, url: `${browserAppUrl}${path}` },
    footnote: notificationMailText[language].footnote,
  });
}
