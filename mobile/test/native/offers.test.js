import { screen } from '@testing-library/react-native';
import { orderAt } from '../../../e2e/support/fleet';
import { sees, server, startShift, tap, until } from './support';

test("an offer shows its rate and keeps its address's direction, and a pay cut rests the button", async () => {
  const order = await orderAt(server, 400, 1100, { payout: '26.00', guestAddress: 'הרצל 4B' });
  await startShift();
  await sees(/^\+\d+ min · €\d+\/h$/);

  await tap(`order-${order.id}`);
  await tap('show-rate');
  await sees(/^€26.00 for \d+ min is €\d+\/h$/);
  await sees(/^\u200e\u2068הרצל 4B\u2069$/);
  await until(() => expect(screen.getByTestId('step-button')).toBeEnabled());
  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { payout: '1.30' });
  await sees('Pay cut from €26.00 to €1.30');
  expect(screen.getByTestId('step-button')).toBeDisabled();
  await sees(/^€1.30 for \d+ min/);
});
