import closeWithGrace from 'close-with-grace';
import { startTestServer } from '@/test/support/server';

void startTestServer({ port: Number(process.argv[2]) }).then((server) =>
  closeWithGrace({ delay: 14_000 }, async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  }),
);
