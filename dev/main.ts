import { execSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { toString as drawQrCode } from 'qrcode';
import { tournamentPath } from '@/core/public/addresses';
import { startBackend } from './backend';
import { TEST_LOGINS } from './loginPage';
import { freePort, LOOPBACK } from './ports';
import { ensureDatabase, findPostgres } from './postgres';
import { ensureSampleData } from './sample/ensureSampleData';

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

function lanAddress() {
  const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
  if (!address) throw new Error('This computer is on no network that a phone could join.');
  return address;
}

async function chooseAddresses() {
  const host = lan ? lanAddress() : 'localhost';
  const port = await freePort(Number(process.env.PORT ?? 4000));
  const appPort = await freePort(Number(process.env.APP_PORT ?? 8081), 'localhost');
  return {
    host,
    port,
    appPort,
    server: `http://${host}:${port}`,
    app: `http://${host}:${appPort}`,
  };
}

async function startServer({
  host,
  port,
  appPort,
  server,
  app,
}: Awaited<ReturnType<typeof chooseAddresses>>) {
  const databaseUrl = await ensureDatabase(await findPostgres(), 'rallybook_dev');
  execSync('npm run --silent build:pages', { stdio: 'inherit' });
  const redirects = [host, 'localhost', LOOPBACK].flatMap((name) => [
    `http://${name}:${appPort}/sign-in`,
    `http://${name}:${appPort}/app/sign-in`,
    `exp://${name}:${appPort}/--/sign-in`,
  ]);
  return startBackend({
    databaseUrl,
    port,
    providerPort: await freePort(port + 1),
    settings: {
      HOST: lan ? '0.0.0.0' : LOOPBACK,
      PUBLIC_URL: server,
      EXTRA_REDIRECTS: redirects.join(),
    },
    // A court pass's link then opens the app as it is being edited, and needs no export.
    webApp: (request, response) => response.redirect(app + request.url),
  });
}

async function main() {
  const addresses = await chooseAddresses();
  const lines = [`App                ${addresses.app}`];
  const backend = await startServer(addresses).catch((error: Error) => {
    lines.push('', error.message, 'Until then there is no server: only guest refereeing works.');
  });
  if (backend) {
    const slug = await ensureSampleData(backend.context);
    lines.push(
      `Server             ${backend.url}`,
      `Sign-in provider   ${backend.context.settings.OIDC_ISSUER} (logins: ${TEST_LOGINS.join(', ')})`,
    );
    if (slug) lines.push(`Sample tournament  ${backend.url}${tournamentPath(slug)}`);
  }
  if (lan) {
    const expoGo = `exp://${addresses.host}:${addresses.appPort}`;
    lines.push(
      '',
      `Scan this for Expo Go (${expoGo})`,
      await drawQrCode(expoGo, { type: 'terminal', small: true }),
    );
  }
  console.log(['', ...lines, '', 'Ctrl-C stops everything.', ''].join('\n'));

  const metro = {
    name: 'app',
    command: `npm run --silent expo -- start --go --port ${addresses.appPort} ${lan ? '--lan' : '--localhost'}`,
    env: {
      EXPO_PUBLIC_SERVER_URL: addresses.server,
      REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
    },
  };
  // concurrently passes our signals on to Metro, so Metro's end is the one cue to stop.
  await concurrently([metro]).result.catch(() => (process.exitCode = 1));
  await backend?.close();
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
