import type { InjectOptions } from 'fastify';
import type { OutgoingHttpHeaders } from 'node:http';
import type { Api } from '../context.ts';

export interface TestReply {
  status: number;
  /** Parsed when it is JSON, and text otherwise. */
  body: any;
  bytes: Buffer;
  headers: OutgoingHttpHeaders;
}

type Headers = Record<string, string>;

/** Calls the app as one person. A body may be an object, a string, a Buffer or a FormData. */
export class TestClient {
  constructor(
    private readonly app: () => Api,
    private readonly token?: () => string | Promise<string>,
  ) {}

  async request(method: string, url: string, body?: unknown, headers: Headers = {}): Promise<TestReply> {
    const authorization = this.token && { authorization: `Bearer ${await this.token()}` };
    const options = { method, url, payload: body, headers: { ...authorization, ...headers } } as InjectOptions;
    const reply = await this.app().inject(options);
    const isJson = String(reply.headers['content-type']).includes('json') && !reply.headers['content-encoding'];
    return {
      status: reply.statusCode,
      body: isJson && reply.body ? reply.json() : reply.body,
      bytes: reply.rawPayload,
      headers: reply.headers,
    };
  }

  get = (url: string, headers?: Headers) => this.request('GET', url, undefined, headers);
  post = (url: string, body?: unknown, headers?: Headers) => this.request('POST', url, body, headers);
  put = (url: string, body?: unknown, headers?: Headers) => this.request('PUT', url, body, headers);
  patch = (url: string, body?: unknown, headers?: Headers) => this.request('PATCH', url, body, headers);
  delete = (url: string, headers?: Headers) => this.request('DELETE', url, undefined, headers);
}
