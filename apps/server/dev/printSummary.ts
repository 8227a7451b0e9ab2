import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './seed/demoAccounts';

const LABEL_WIDTH = 14;

export function printSummary(urlsByLabel: Record<string, string>): void {
  const formatLine = (label: string, value: string): string =>
    `  ${label.padEnd(LABEL_WIDTH)}${value}`;
  const lines = [
    '',
    ...Object.entries(urlsByLabel).map(([label, url]) => formatLine(label, url)),
    '',
    ...Object.values(DEMO_ACCOUNTS).map(({ role, email }) => formatLine(role, email)),
    formatLine('Password', DEMO_PASSWORD),
    '',
    'Ready. Press Ctrl-C to stop.',
  ];
  console.log(lines.join('\n'));
}
