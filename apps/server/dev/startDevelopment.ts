import concurrently from 'concurrently';

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false apps/server/dev/main.ts' },
    { name: 'app', command: 'npm run --silent dev --workspace apps/mobile' },
    { name: 'mail', command: 'maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --silent' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
await result.catch(() => {
  process.exitCode = 1;
});
