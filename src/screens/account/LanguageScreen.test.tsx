import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {createTestDevice} from '../../../dev/testing/testDevice';

it.each([
  [['en-US'], 'Language'],
  [['fr-FR', 'en-GB'], 'Language'],
  [['fr-FR'], 'Idioma'],
])('follows a device set to %p', async (languageTags, expected) => {
  await renderApp({
    screen: 'Language',
    device: createTestDevice(languageTags),
  });

  expect(screen.getByRole('heading', {name: expected})).toBeOnTheScreen();
});

it('applies a choice at once', async () => {
  await renderApp({screen: 'Language'});

  await pressControl('radio', 'English');

  expect(screen.getByRole('heading', {name: 'Language'})).toBeOnTheScreen();
});

it('saves each change for the account’s emails', async () => {
  const {server} = await renderApp({isSignedIn: true, screen: 'Language'});

  await pressControl('radio', 'English');
  await advanceTime();
  await pressControl('radio', /Same as my phone/);
  await advanceTime();

  expect(server.getRequests('saveLocale').map(({body}) => body)).toEqual([
    {locale: 'en'},
    {locale: 'es'},
  ]);
});
