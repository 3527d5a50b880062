// Serves dev/dist as a single-page app on the loopback interface.
import { createServer } from 'node:http';

import serveHandler from 'serve-handler';

const port = Number(process.argv[2]);
const options = { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] };

createServer((request, response) => serveHandler(request, response, options)).listen(
  port,
  '127.0.0.1',
);
