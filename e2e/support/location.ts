import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Phone } from './phone';
import type { TestUser } from './test-user';

const PING_INTERVAL_MS = 30_000;

/** The options of a phone that has location access. */
export function buildGeolocationOptions(lat: number, lng: number) {
  return {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng, accuracy: 12 },
  };
}

/** Switches sharing on, and uploads a ping per point. The last one is `ageMs` old. */
export async function shareTrack(user: TestUser, eventId: string, points: object[], ageMs = 0) {
  const getInstant = (index: number) =>
    new Date(Date.now() - ageMs - (points.length - 1 - index) * PING_INTERVAL_MS).toISOString();
  await user.api.put(`/events/${eventId}/location-sharing`, {
    isSharing: true,
    mode: 'walk',
    at: getInstant(-1),
  });
  const pings = points.map((point, index) => ({
    accuracyM: 8,
    mode: 'walk',
    at: getInstant(index),
    ...point,
  }));
  await user.api.post(`/events/${eventId}/pings`, { pings });
}

export function raiseTestSos(user: TestUser, eventId: string, position?: object) {
  return user.api.post(`/events/${eventId}/sos`, {
    id: randomUUID(),
    at: new Date().toISOString(),
    ...position,
  });
}

/** A click before the sheet's first layout would scroll the sheet's clipped parent. */
export async function toggleSharing({ page }: Phone) {
  const sharingSwitch = page.getByRole('switch', { name: 'Share your location' });
  await expect(sharingSwitch).toBeInViewport();
  await sharingSwitch.click();
}

export async function startSosHold({ page }: Phone) {
  await page.getByRole('button', { name: 'Send an SOS' }).hover();
  await page.mouse.down();
}

export async function completeSosHold(phone: Phone) {
  await startSosHold(phone);
  await expect(phone.page.getByRole('dialog', { name: 'SOS' })).toBeVisible();
  await phone.page.mouse.up();
}
