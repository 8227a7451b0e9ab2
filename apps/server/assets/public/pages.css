@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('BarlowCondensed-SemiBold.ttf');
}
:root {
  color-scheme: dark light;
  --background: #0c0b0a;
  --surface: #191715;
  --border: #38332e;
  --text: #f6f2ec;
  --text-muted: #aba39a;
  --accent: #ffae2b;
  --on-accent: #171412;
  --accent-text: #ffb947;
  --danger: #ff8577;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #ffffff;
    --surface: #f4f2ef;
    --border: #d9d4cd;
    --text: #171412;
    --text-muted: #625a52;
    --accent-text: #8f4e00;
    --danger: #b3261e;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 520px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
h1 {
  font-family: 'Barlow Condensed', sans-serif;
  font-weight: 600;
  text-transform: uppercase;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
  font-size: 1.125rem;
}
h1 {
  font-size: 1.75rem;
  line-height: 2.25rem;
}
main,
form {
  display: grid;
  gap: 16px;
}
a {
  color: var(--accent-text);
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--text-muted);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
.button {
  display: block;
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  border-color: var(--border);
  background: none;
  color: var(--text);
}
.button.destructive {
  background: var(--danger);
  color: var(--background);
}
.button:active {
  opacity: 0.7;
}
.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 400;
}
.field {
  display: grid;
  gap: 4px;
}
[aria-invalid='true'] {
  border-color: var(--danger);
}
.request-code {
  padding: 24px 16px;
  border-radius: 12px;
  background: #fbf4e6;
  color: #171412;
  font:
    600 1.75rem/2.25rem 'Barlow Condensed',
    sans-serif;
  letter-spacing: 0.1em;
  text-align: center;
  user-select: all;
}
.account-summary dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.account-summary dd {
  margin-bottom: 8px;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--border);
  font-weight: 600;
}
footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 32px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}
footer a {
  padding: 14px 0;
  color: var(--text-muted);
}
