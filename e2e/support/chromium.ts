import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error(`PATH contains none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
  ],
};
