import { MINUTE } from '../../common/time.js';
import { succeeding } from './client.js';
import { actAs } from './courier.js';
import { iso, scene } from './setup.js';

const START = Date.parse('2027-01-04T06:00:00Z');
export const minute = (count) => iso(START + count * MINUTE);
export const after = (minutes) => ({ at: minute(minutes) });

/**
 * A courier with presence on since minute 0, and an `other` phone that has only signed in. The clock moves only
 * when it is told to.
 */
export async function twoPhones(t, stage, settings) {
  let now = START;
  const clock = { now: () => now, advance: (ms) => (now += ms) };
  const { server, courier, order } = await scene(t, stage, { clock, settings });
  const signIn = async (phoneId) => {
    const { login, password } = courier;
    const { token } = await succeeding(
      server.callWith()('POST', '/auth/login', { login, password, phoneId }),
    );
    return actAs(courier, { token, call: server.callWith(token) });
  };
  const signOut = (body) => succeeding(courier.call('POST', '/auth/logout', body));

  /** Whether presence is on, and the minutes in payroll. */
  async function duty() {
    const [{ presence }] = await server.dispatch('GET', '/dispatch/couriers');
    const [payroll] = await server.dispatch('GET', '/dispatch/earnings?from=2027-01-04&to=2027-01-06');
    return [presence ? 'on' : 'off', payroll.presenceMinutes];
  }
  const sessions = (query = '') =>
    server.dispatch('GET', `/dispatch/presence?from=2027-01-04&to=2027-01-06&${query}`);
  return { server, clock, courier, other: await signIn(), order, signIn, signOut, duty, sessions };
}
