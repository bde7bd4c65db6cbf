import { createServer, type Server } from 'node:http';

import serveStatic from 'serve-static';

/** Serves an exported web build, with index.html for every path that is not a file. */
export function createStaticServer(directory: string): Server {
  const serveFile = serveStatic(directory);
  return createServer((request, response) => {
    serveFile(request, response, () => {
      request.url = '/';
      serveFile(request, response, () => response.writeHead(404).end());
    });
  });
}
