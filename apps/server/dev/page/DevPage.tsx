import { DAY_MS, HOUR_MS, MINUTE_MS } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { Fragment, type ReactElement } from 'react';
import type { Ticket } from '../../src/features/bookings/tickets/queries';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, DEMO_TIME_ZONE } from '../seed/demoAccounts';

const CLOCK_STEPS_MS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

export const DEV_PAGE_STYLES = `
  section { display: grid; gap: 12px; padding: 16px; border-radius: 12px; background: var(--surface) }
  h2 { font-size: 1.125rem }
  code { font-size: 1rem; user-select: all }
  .clock-steps { display: flex; gap: 8px }
  .clock-steps .button { flex: 1; padding-inline: 0; white-space: nowrap }
  .ticket-qr { justify-self: center; border-radius: 12px }`;

interface DevPageProps {
  browserAppUrl: string;
  mailCatcherUrl: string;
  currentTime: Date;
  nextReminderTime: Date | undefined;
  inviteUrl: string | undefined;
  ticket: (Ticket & { qrImageUrl: string }) | undefined;
}

function formatDemoTime(instant: Date): string {
  return formatDateTime(instant, DEMO_TIME_ZONE, 'en', 'shortDateTime');
}

function AccountsSection(): ReactElement {
  return (
    <section>
      <h2>Demo accounts</h2>
      <dl className="account-summary">
        {Object.values(DEMO_ACCOUNTS).map(({ role, name, email, description }) => (
          <Fragment key={email}>
            <dt>{`${role} · ${name}`}</dt>
            <dd>
              <code>{email}</code>
              <p className="muted">{description}</p>
            </dd>
          </Fragment>
        ))}
      </dl>
      <p>
        Password for all three: <code>{DEMO_PASSWORD}</code>
      </p>
    </section>
  );
}

function InviteSection({ inviteUrl }: DevPageProps): ReactElement {
  return (
    <section>
      <h2>Join a group</h2>
      <p className="muted">
        {inviteUrl
          ? 'Open the player’s invite in a private window, and sign in as the friend.'
          : 'The player has no open group. Book a room with “Split with group” to get an invite.'}
      </p>
      {inviteUrl && <a href={inviteUrl}>{inviteUrl}</a>}
    </section>
  );
}

function TicketSection({ ticket }: DevPageProps): ReactElement {
  return (
    <section>
      <h2>Scan a ticket</h2>
      {ticket ? (
        <>
          <p className="muted">
            This ticket is valid now. As the Game Master, scan it with a camera or choose the
            downloaded image. After the check-in, reload this page for another.
          </p>
          <img
            className="ticket-qr"
            src={ticket.qrImageUrl}
            alt={`QR code of ticket ${ticket.code}`}
            width={240}
            height={240}
          />
          <p>
            <strong>{ticket.roomName}</strong>
            <br />
            {`${ticket.venueName} · ${formatDemoTime(ticket.startsAt)}`}
          </p>
          <a
            className="button secondary"
            href={ticket.qrImageUrl}
            download={`ticket-${ticket.code}.png`}
          >
            Download the QR image
          </a>
        </>
      ) : (
        <p className="muted">
          The demo Game Master has no free room right now. Move the clock forward by an hour.
        </p>
      )}
    </section>
  );
}

function ClockSection({ currentTime, nextReminderTime }: DevPageProps): ReactElement {
  return (
    <section id="clock">
      <h2>Move the clock</h2>
      <p>
        It is <strong>{formatDemoTime(currentTime)}</strong> in Buenos Aires.
      </p>
      <p className="muted">
        Each button also runs the jobs, so holds expire and reminders go out. Restarting the server
        returns to real time.
      </p>
      <form method="post" action="/dev">
        <div className="clock-steps">
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <button key={label} className="button secondary" name="advanceMs" value={durationMs}>
              {label}
            </button>
          ))}
        </div>
        {nextReminderTime ? (
          <button
            className="button secondary"
            name="currentTime"
            value={nextReminderTime.toISOString()}
          >
            Jump to the player’s next reminder
            <br />
            <span className="muted">{formatDemoTime(nextReminderTime)}</span>
          </button>
        ) : (
          <p className="muted">The player has no reminder coming. Book a room to get one.</p>
        )}
      </form>
    </section>
  );
}

export function DevPage(props: DevPageProps): ReactElement {
  return (
    <>
      <h1>Try the product</h1>
      <a className="button" href={props.browserAppUrl} target="_blank">
        Open the app
      </a>
      <a className="button secondary" href={props.mailCatcherUrl} target="_blank">
        Open the mail catcher
      </a>
      <AccountsSection />
      <InviteSection {...props} />
      <TicketSection {...props} />
      <ClockSection {...props} />
    </>
  );
}
