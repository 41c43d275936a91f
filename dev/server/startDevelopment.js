import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { createServer as createViteServer } from 'vite';
import { prepareDatabase } from './database.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';
import { TEST_LOGINS } from './seedWorkspace.js';
import { startServers } from './startServers.js';

const readPort = (name, defaultPort) => Number(process.env[name] || defaultPort);
const backendPort = readPort('PORT', 4000);
const ports = {
  backend: backendPort,
  pairing: backendPort + 1,
  phone: readPort('PHONE_PORT', 8081),
  web: readPort('WEB_PORT', 5173),
};
const stopFunctions = [];
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.allSettled(stopFunctions.map((stopServer) => stopServer()));
  process.exit(exitCode);
}

async function startPhoneApp() {
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expoPath, 'start', '--web', '--localhost', '--port', String(ports.phone)], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PAIRING_PORT: String(ports.pairing) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const childExit = once(child, 'exit');
  childExit.then(([exitCode]) => stopAll(exitCode ?? 0));
  stopFunctions.push(() => child.kill() && childExit);
  while (!(await fetch(`http://localhost:${ports.phone}/status`).catch(() => null))) await delay(250);
  return [['Phone app', `http://localhost:${ports.phone}  (the first load takes about a minute)`]];
}

async function startWebWorkspace() {
  process.env.BACKEND_URL = `http://127.0.0.1:${ports.backend}`;
  const server = await createViteServer({
    configFile: fileURLToPath(new URL('../../web/vite.config.js', import.meta.url)),
    logLevel: 'warn',
    server: { host: '127.0.0.1', port: ports.web, strictPort: true },
  });
  stopFunctions.push(() => server.close());
  await server.listen();
}

async function startCompanyServers() {
  const { databaseUrl, error } = await prepareDatabase();
  if (error) {
    return [
      ['Backend', `not started: PostgreSQL could not be used (${error.message || error.code})`],
      ['', 'Name a server: DATABASE_URL=postgres://user:password@host:5432/roadlark_dev npm run dev'],
      ['', 'Until then the phone app runs in demo mode.'],
    ];
  }
  const addresses = await startServers({
    databaseUrl,
    ports,
    registerStop: (stopServer) => stopFunctions.push(stopServer),
  });
  await startWebWorkspace();
  return [
    ['Web workspace', `http://localhost:${ports.web}`],
    ...addresses,
    ...Object.entries(TEST_LOGINS).map(([role, { email, password }]) => [`Login (${role})`, `${email} / ${password}`]),
  ];
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));

try {
  const rows = (await Promise.all([startPhoneApp(), startCompanyServers()])).flat();
  console.log(`\nRoadlark is running. Ctrl-C stops everything.\n`);
  console.log(`${rows.map(([label, value]) => `  ${label.padEnd(18)}${value}`).join('\n')}\n`);
} catch (error) {
  console.error(error.code === 'EADDRINUSE' ? `port ${error.port} is in use; set PORT, PHONE_PORT or WEB_PORT` : error);
  await stopAll(1);
}
