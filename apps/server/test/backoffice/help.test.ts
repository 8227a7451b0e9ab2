import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { expect, it } from 'vitest';
import { COMMAND_REGISTRATIONS } from '../../src/backoffice/commands';
import { resolvePackagePath } from '../../src/packagePath';

const REFERENCE_PAGE = readFileSync(resolvePackagePath('../../docs/back-office.md'), 'utf8');

let helpText = '';
let actionCount = 0;
const program = new Command()
  .exitOverride()
  .configureOutput({ writeOut: (text) => (helpText += text) });
for (const registerCommand of COMMAND_REGISTRATIONS) {
  registerCommand(program, async () => {
    actionCount++;
  });
}

it.each(program.commands.map((command) => [command.name(), command]))(
  '%s is documented, and accepts the example in its help',
  async (name, command) => {
    [helpText, actionCount] = ['', 0];
    command.outputHelp();
    const [, example] = /Example.*\n.* backoffice -- ([^>\n]*)/.exec(helpText);
    const exampleArguments = example.match(/"[^"]*"|\S+/g);
    await program.parseAsync(exampleArguments, { from: 'user' });
    expect([exampleArguments[0], actionCount]).toEqual([name, 1]);
    expect(REFERENCE_PAGE).toContain(`| \`${name}`);
  },
);
