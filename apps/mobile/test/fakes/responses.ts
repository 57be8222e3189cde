type Handler = (request: Request) => Response | Promise<Response>;

export function buildResponse(body: unknown, status = 200): Response {
  return new Response(status === 204 ? null : JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function buildErrorResponse(status: number, code: string): Response {
  return buildResponse({ code, message: code }, status);
}

/** A `fetch` that answers the routes named like "POST /auth/login", and finds no network for any other. */
export function routeRequests(handlers: Record<string, Handler>) {
  return async (request: Request): Promise<Response> => {
    const route = `${request.method} ${new URL(request.url).pathname.replace(/[0-9a-f-]{36}$/, ':id')}`;
    const handler = handlers[route];
    if (!handler) throw new TypeError('Network request failed');
    return handler(request);
  };
}
