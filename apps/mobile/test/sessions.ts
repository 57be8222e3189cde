import type { User } from '@hoofnote/domain/records';
import { act } from '@testing-library/react-native';

import { buildErrorResponse, buildResponse, routeRequests } from './fakes/responses';
import type { createFakeServices } from './fakes/services';
import { advanceTime, press, typeText } from './renderApp';

type Device = ReturnType<typeof createFakeServices>;

export function buildSessionResponse(user: User): Response {
  return buildResponse({ token: 'token', user, serverTime: new Date().toISOString() });
}

/** From now on the server answers the routes of `handlers`, and no other. */
export function serveRoutes(device: Device, handlers: Parameters<typeof routeRequests>[0]) {
  device.services.fetch.mockImplementation(routeRequests(handlers));
}

/** The JSON body of the last request to `pathname`. */
export function readRequestBody(device: Device, pathname: string) {
  const requests = device.services.fetch.mock.calls.map(([request]) => request);
  return requests.findLast((request) => new URL(request.url).pathname === pathname)?.json();
}

export async function returnToApp(device: Device) {
  act(() => device.setForeground(true));
  await advanceTime();
}

/** Brings the app to the foreground, where its sync is refused with `code`. */
export async function refuseSession(device: Device, code: 'invalid_token' | 'account_deleted') {
  serveRoutes(device, { 'GET /sync': () => buildErrorResponse(401, code) });
  await returnToApp(device);
}

export async function submitCredentials(
  buttonName: string,
  email = 'rider@example.com',
  password = 'long enough',
) {
  await typeText('Email', email);
  await typeText('Password', password);
  await press(buttonName);
}

export async function signInAs(device: Device, user: User) {
  serveRoutes(device, { 'POST /auth/login': () => buildSessionResponse(user) });
  await submitCredentials('Sign in', user.email);
}
