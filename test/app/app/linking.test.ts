import { findFocusedRoute } from '@react-navigation/native';

import { linking } from '@/navigation/linking';

const ORDER_ID = '0b9c1a52-6f0e-4d3b-9a57-2c8f4e7d1a60';

function resolveLink(path) {
  const state = linking.getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state);
}

test.each([
  ['', 'OrderDetail'],
  ['/search', 'Searching'],
  ['/tracking', 'Tracking'],
  ['/chat', 'Chat'],
])('an order link that ends in "%s" opens %s', (suffix, name) => {
  expect(resolveLink(`orders/${ORDER_ID}${suffix}`)).toMatchObject({
    name,
    params: { orderId: ORDER_ID },
  });
});

test('an order id in upper case opens the same order', () => {
  expect(resolveLink(`orders/${ORDER_ID.toUpperCase()}`).params).toEqual({ orderId: ORDER_ID });
});

test.each(['orders/42', 'orders/active', 'orders/..%2F..%2Fme', 'orders/%E0%A4/chat'])(
  'the malformed link %s opens nothing',
  (path) => {
    expect(resolveLink(path)).toBeUndefined();
  },
);

test.each(['sign-in?state=1&id_token=2', 'payment-return'])(
  'the return link %s leaves the current screen open',
  (path) => {
    expect(resolveLink(path)).toBeUndefined();
  },
);

test('a query passes no parameters to the screen', () => {
  expect(resolveLink('wallet/top-up?suggestedHalalas=abc').params).toBeUndefined();
});
