import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestBooking } from '../support/bookingFactories';
import { createTestSession } from '../support/factories';
import { setUpFakeApiServer } from '../support/fakeApiServer';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { pressButton, renderApp } from '../support/renderApp';

const api = setUpFakeApiServer();

it("opens the provider's checkout on iOS only after the screen's transition has ended", async () => {
  const session = createTestSession();
  const booking = createTestBooking({
    status: 'pending_payment',
    holdUntil: '2099-01-01T00:00:00.000Z',
    latestPaymentId: randomUUID(),
  });
  const payment = {
    id: booking.latestPaymentId,
    bookingId: booking.id,
    groupId: null,
    amountCents: booking.totalCents,
    status: 'pending',
    checkoutUrl: 'https://provider.example',
  };
  api.setReplies('GET /me', { body: session.user });
  api.setReplies('GET /bookings', { body: { items: [booking], nextCursor: null } });
  api.setReplies(`GET /bookings/${booking.id}`, { body: booking });
  api.setReplies(`GET /payments/${payment.id}`, { body: payment });
  const CheckoutView = jest.fn(() => null);
  await renderApp(api, createFakeDeviceServices({ session, checkoutLauncher: { CheckoutView } }));
  await pressButton(/^Tickets/);
  await pressButton(/^Finish paying/);

  const checkoutButton = await screen.findByRole('button', { name: /^Go to payment/ });
  expect(CheckoutView).not.toHaveBeenCalled();
  fireEvent(checkoutButton, 'appear');

  await waitFor(() => expect(CheckoutView).toHaveBeenCalled());
  expect(CheckoutView.mock.calls[0][0].checkoutUrl).toBe(payment.checkoutUrl);
});
