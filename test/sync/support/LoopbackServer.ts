import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** null closes the connection without a response. */
type Reply = { status: number; body?: object } | null;

/** Stands in for a store's server API. */
export class LoopbackServer {
  requests: IncomingMessage[] = [];
  getReply: (request: IncomingMessage) => Reply = () => null;

  private readonly server = createServer((request, response) => {
    this.requests.push(request);
    const reply = this.getReply(request);
    if (reply) response.writeHead(reply.status, { Connection: 'close' }).end(JSON.stringify(reply.body));
    else response.destroy();
  });

  get origin(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    await once(this.server.close(), 'close');
  }
}
