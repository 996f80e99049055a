import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { Client } from './client';

/** Opens a new production branch around the clock, with one item, and gives the request that orders it. */
export async function openBranch(staff: Pick<Client, 'post' | 'patch'>, item = {}) {
  const names = { nameAr: 'برجر', nameEn: 'Burger' };
  const hours = { openTime: '00:00', closeTime: '00:00', isPaused: false };
  await staff.patch('/staff/branch', { ...names, ...hours, lat: 24.8, lng: 46.6 });
  const categoryId = (await staff.post('/staff/categories', names)).body.id;
  const itemId = (await staff.post('/staff/items', { ...names, ...item, categoryId, priceHalalas: 2500 }))
    .body.id;

  const orderPaidBy = (payment: object = { method: 'cash' }) => ({
    cart: { lines: [{ itemId, qty: 1, optionIds: [] }], fulfilment: 'pickup' },
    expectedTotal: 2500,
    payment,
  });
  return { itemId, orderPaidBy };
}

/** A connected socket that stays down once dropped, and the events that it has heard. */
export async function listenAs(token: string, url: string, options: Parameters<typeof io>[1] = {}) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, ...options });
  onTestFinished(() => void socket.close());
  const heard: unknown[][] = [];
  socket.onAny((...event) => heard.push(event));
  await expect.poll(() => socket.connected).toBe(true);
  return { heard: () => heard, connected: () => socket.connected };
}
