import { after } from 'node:test';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { createDeliveryWorld } from './deliveryWorld.js';

/** One server for a test file. Each test has couriers and orders of its own. */
export const server = await startTestServer({ settings: { listCallsPerMinute: 1e9 } });
after(() => server.close());

export const courierHolding = (...statuses) => createDeliveryWorld(server, statuses);
export const statusesOf = (events) => events.map(({ status }) => status);
