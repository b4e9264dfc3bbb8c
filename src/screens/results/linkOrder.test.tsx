import {screen} from '@testing-library/react-native';

import {ANA} from '../../../dev/api/auth';
import {ACCESS_CODE, FOLIO} from '../../../dev/api/orders';
import {
  failAttempts,
  getSubmitButton,
  submitForm,
} from '../../../dev/testing/folioForm';
import {
  getCurrentScreenName,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

function renderForm() {
  return renderApp({
    isSignedIn: true,
    screen: 'LinkOrder',
    arrange: ({server}) => server.orders.publishOrder({forPersonId: undefined}),
  });
}

describe('Link Order', () => {
  it('adds the order for the account holder and opens it', async () => {
    const {server} = await renderForm();

    await submitForm(FOLIO, ACCESS_CODE);

    expect(server.orders.orders[0].forPersonId).toBe(ANA.id);
    expect(screen.getByText('Orden H4T8R 2WN6C')).toBeOnTheScreen();
  });

  it('offers to add a dependent when the birth date is of someone else', async () => {
    const {server} = await renderForm();
    server.failNext('linkOrder', 'birth_date_mismatch');
    await submitForm(FOLIO, ACCESS_CODE);

    await pressButton('Es de otra persona');

    expect(getCurrentScreenName()).toBe('DependentForm');
  });

  it.each(['birth_date_mismatch', 'order_already_linked'] as const)(
    'opens the result as a guest after %s, without asking for the code again',
    async errorCode => {
      const {server} = await renderForm();
      server.failNext('linkOrder', errorCode);
      await submitForm(FOLIO, ACCESS_CODE);

      await pressButton('Consultar sin agregarlo');

      expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
    },
  );

  it('locks after five failures', async () => {
    await renderForm();

    await failAttempts(5);

    expect(getSubmitButton()).toBeDisabled();
  });
});
