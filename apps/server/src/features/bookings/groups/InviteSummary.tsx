import { canCancelBooking, type Invite, type Language } from '@escape-room/contract';
import { formatDateTime, formatMoney } from '@escape-room/i18n';
import { inviteText } from '@escape-room/i18n/server/invite';
import type { ReactNode } from 'react';

export type InviteState = 'open' | 'claimed' | 'reserved' | 'funded' | 'closed';

interface InviteSummaryProps {
  invite: Invite;
  state: InviteState;
  invitation: string;
  language: Language;
  currentTime: Date;
  actions: ReactNode;
}

export function InviteSummary({
  invite,
  state,
  invitation,
  language,
  currentTime,
  actions,
}: InviteSummaryProps): ReactNode {
  const { room, venue, paidShareCount, shareCount } = invite;
  const text = inviteText[language];
  const formatInstant = (instant: string): string =>
    formatDateTime(instant, venue.timeZone, language, 'longDateTime');

  return (
    <>
      {room.thumbnailUrl && <img className={`poster ${state}`} src={room.thumbnailUrl} alt="" />}
      <hgroup>
        <p className="muted">{invitation}</p>
        <h1>{room.name}</h1>
        <p className="start">{formatInstant(invite.startsAt)}</p>
        <p className="muted">{`${venue.name} · ${venue.address}`}</p>
        <p className="muted">{text.formatGameFacts(invite.players, room.durationMin)}</p>
      </hgroup>
      <section className="ticket">
        {state === 'open' ? (
          <dl>
            <div>
              <dt>{text.yourShare}</dt>
              <dd className="amount">{formatMoney(invite.shareAmountCents, language)}</dd>
            </div>
            <div>
              <dt>{text.payBy}</dt>
              <dd>{formatDateTime(invite.deadline, venue.timeZone, language, 'shortDateTime')}</dd>
            </div>
          </dl>
        ) : (
          <div>
            <h2>{text.notices[state].title}</h2>
            <p>{text.notices[state].body}</p>
          </div>
        )}
        {state !== 'closed' && (
          <label className="stub">
            {text.formatProgress(paidShareCount, shareCount)}
            <progress value={paidShareCount} max={shareCount} />
          </label>
        )}
      </section>
      {state !== 'closed' && (
        <ul className="terms muted">
          {state !== 'funded' && (
            <li>{text.formatDeadlineTerms(formatInstant(invite.deadline))}</li>
          )}
          <li>
            {canCancelBooking('confirmed', new Date(invite.cancellationDeadline), currentTime)
              ? text.formatCancellationTerms(formatInstant(invite.cancellationDeadline))
              : text.noCancellationTerms}
          </li>
          <li>{text.refundTerms}</li>
        </ul>
      )}
      <nav className="actions">{actions}</nav>
    </>
  );
}
