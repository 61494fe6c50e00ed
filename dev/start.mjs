// Starts the dev server, Metro for the phone, and the browser preview.
import concurrently from 'concurrently';

const { HOST = '127.0.0.1', PORT = 3000, METRO_PORT = 8081, PREVIEW_PORT = 8082 } = process.env;
const apiUrl = process.env.API_URL ?? `http://${HOST}:${PORT}`;
const metroHostOption = process.env.HOST ? '--lan' : '--localhost';
const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

console.log(`Phone (development build): http://${HOST}:${METRO_PORT}`);
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'node dev/main.js', cwd: 'server' },
    {
      name: 'phone',
      command: `expo start --dev-client ${metroHostOption} --port ${Number(METRO_PORT)}`,
      env: { ...expoEnvironment, API_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${Number(PREVIEW_PORT)}`,
      cwd: 'dev',
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
