:root {
  --ticket: #fbf4e6;
  --on-ticket: #171412;
  --on-ticket-muted: #625a52;
  --ticket-border: #d9d4cd;
}
header {
  margin-bottom: 12px;
}
.poster {
  width: 100%;
  max-height: 30vh;
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  background: var(--surface);
  object-fit: cover;
}
.poster.closed {
  filter: grayscale(1);
}
.start {
  font-size: 1.125rem;
  font-weight: 600;
}
.start::first-letter {
  text-transform: uppercase;
}
.ticket {
  overflow: hidden;
  border-radius: 12px;
  background: var(--ticket);
  color: var(--on-ticket);
}
.ticket > * {
  padding: 12px 24px;
}
.ticket h2,
.ticket .amount {
  font:
    600 1.375rem/1.75rem 'Barlow Condensed',
    sans-serif;
  text-transform: uppercase;
}
.ticket dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
}
.ticket dt {
  color: var(--on-ticket-muted);
  font-size: 0.875rem;
}
.ticket dd {
  font-weight: 600;
  line-height: 2.25rem;
}
.ticket .amount {
  font-size: 1.75rem;
  line-height: 2.25rem;
}
.ticket .stub {
  position: relative;
  padding-bottom: 16px;
  border-top: 2px dashed var(--ticket-border);
  font-size: 0.875rem;
}
.stub::before,
.stub::after {
  position: absolute;
  top: -11px;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--background);
  content: '';
}
.stub::before {
  left: -10px;
}
.stub::after {
  right: -10px;
}
progress {
  overflow: hidden;
  width: 100%;
  height: 8px;
  border: 0;
  border-radius: 4px;
  background: var(--ticket-border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--on-ticket);
}
progress::-moz-progress-bar {
  background: var(--on-ticket);
}
.terms {
  display: grid;
  gap: 4px;
  padding-left: 16px;
}
.actions {
  display: contents;
}
.actions > :first-child {
  position: sticky;
  bottom: max(16px, env(safe-area-inset-bottom));
  box-shadow:
    -8px 4px 0 12px var(--background),
    8px 4px 0 12px var(--background);
}
