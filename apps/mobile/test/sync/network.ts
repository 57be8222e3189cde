/** Produces the response to `request`. `send` passes the request on to the real API. */
type Interceptor = (send: () => Promise<Response>, request: Request) => Promise<Response>;

/** The connection between one phone and the real API. */
export class Network {
  isOnline = true;
  /** The most records in a sync page. */
  pageSize = 1_000;
  /** Each request that left the phone, like "PUT /rides/<id>". */
  readonly requests: string[] = [];
  /** The body of each PUT that the API answered with 200. */
  readonly deliveredBodies: unknown[] = [];
  private readonly interceptors: { pattern: RegExp; intercept: Interceptor }[] = [];

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.requests.push(route);
    const index = this.interceptors.findIndex(({ pattern }) => pattern.test(route));
    const [interceptor] = index < 0 ? [] : this.interceptors.splice(index, 1);
    const send = () => this.send(request);
    return interceptor ? interceptor.intercept(send, request) : send();
  };

  interceptNext(pattern: RegExp, intercept: Interceptor) {
    this.interceptors.push({ pattern, intercept });
  }

  /** The API handles the next matching request, and the phone never hears of it. */
  loseNextResponse(pattern: RegExp) {
    this.interceptNext(pattern, async (send) => {
      await (await send()).text();
      throw new TypeError('Network request failed');
    });
  }

  /** Runs `operation` after the API has handled the next matching request, and before the phone gets the response. */
  runDuringNext(pattern: RegExp, operation: () => unknown) {
    this.interceptNext(pattern, async (send) => {
      const response = await send();
      await operation();
      return response;
    });
  }

  clearInterceptors() {
    this.interceptors.length = 0;
  }

  private async send(request: Request): Promise<Response> {
    const { method, headers, signal } = request;
    const url = new URL(request.url);
    if (url.pathname === '/sync') url.searchParams.set('limit', String(this.pageSize));
    const body = (await request.text()) || undefined;
    const response = await fetch(url.href, { method, headers, signal, body });
    if (body && method === 'PUT' && response.ok) this.deliveredBodies.push(JSON.parse(body));
    return response;
  }
}
