import type { Language } from '@escape-room/contract';
import { commonText } from '@escape-room/i18n/server/common';
import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { MailContent } from '../services/MailSender';

export interface MailDetail {
  label: string;
  value: string;
}

interface MailTemplate {
  language: Language;
  subject: string;
  /** Defaults to subject. */
  heading?: string;
  paragraphs: string[];
  details?: MailDetail[];
  action?: { label: string; url: string };
  footnote?: string;
}

// Mail clients ignore linked style sheets.
const styles = {
  body: {
    margin: '0 auto',
    maxWidth: 520,
    font: '16px/24px system-ui, sans-serif',
    color: '#171412',
  },
  header: { padding: '16px 24px', background: '#0C0B0A', color: '#FFAE2B', fontWeight: 700 },
  content: { padding: '8px 24px 24px', background: '#FFFFFF', wordBreak: 'break-word' },
  heading: { fontSize: 22, lineHeight: '28px' },
  table: { width: '100%', padding: 12, borderRadius: 12, background: '#FBF4E6' },
  label: {
    padding: '4px 12px 4px 4px',
    color: '#625A52',
    fontWeight: 400,
    textAlign: 'left',
    verticalAlign: 'top',
    whiteSpace: 'nowrap',
  },
  value: { width: '100%', padding: 4, fontWeight: 600 },
  button: {
    display: 'inline-block',
    padding: '12px 24px',
    borderRadius: 8,
    background: '#FFAE2B',
    color: '#171412',
    fontWeight: 700,
    textDecoration: 'none',
  },
  footnote: { fontSize: 14, lineHeight: '20px', color: '#625A52' },
} satisfies Record<string, CSSProperties>;

/** Renders the plain-text and HTML parts from one template. */
export function renderMail({
  language,
  subject,
  heading = subject,
  paragraphs,
  details = [],
  action,
  footnote,
}: MailTemplate): MailContent {
  const { productName } = commonText[language];
  const textBlocks = [
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footnote,
    productName,
  ];
  const markup = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style={styles.body}>
        <div style={styles.header}>{productName}</div>
        <div style={styles.content}>
          <h1 style={styles.heading}>{heading}</h1>
          {paragraphs.map((paragraph, index) => (
            <p key={index}>{paragraph}</p>
          ))}
          {details.length > 0 && (
            <table style={styles.table}>
              <tbody>
                {details.map(({ label, value }) => (
                  <tr key={label}>
                    <th style={styles.label}>{label}</th>
                    <td style={styles.value}>{value}</td>
                  </tr>
                ))}
              </tbody>
            </table>
          )}
          {action && (
            <p>
              <a href={action.url} style={styles.button}>
                {action.label}
              </a>
            </p>
          )}
          {footnote && <p style={styles.footnote}>{footnote}</p>}
        </div>
      </body>
    </html>,
  );
  return {
    subject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: `<!doctype html>${markup}`,
  };
}
