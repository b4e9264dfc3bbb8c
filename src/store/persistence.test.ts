import {configureStore, createSlice, Tuple} from '@reduxjs/toolkit';

import {createTestDevice, startStore} from '../../dev/testing/testDevice';
import {persistSlice, restoreState, type Persistence} from './persistence';
import {languageChanged} from './preferencesSlice';

const initialState = {items: [] as string[], note: ''};
const slice = createSlice({name: 'draft', initialState, reducers: {}});

async function restoreDraft(
  storedFields: Record<string, unknown>,
  persistence: Omit<Persistence<typeof initialState>, 'storage'>,
) {
  const {services} = createTestDevice();
  const entries = Object.entries({...storedFields, _persist: {version: 1}});
  await services.secureStorage.setItem(
    'persist:draft',
    JSON.stringify(
      Object.fromEntries(
        entries.map(([field, value]) => [field, JSON.stringify(value)]),
      ),
    ),
  );
  const store = configureStore({
    reducer: persistSlice(slice, {storage: 'secure', ...persistence}, services),
    middleware: () => new Tuple(),
  });
  await restoreState(store);
  return store.getState();
}

it('keeps the data of an earlier version', async () => {
  const state = await restoreDraft({items: ['glucosa']}, {version: 2});

  expect(state.items).toEqual(['glucosa']);
});

it('migrates the data of an earlier version', async () => {
  const state = await restoreDraft(
    {item: 'glucosa'},
    {
      version: 2,
      migrations: {2: (stored: any) => ({...stored, items: [stored.item]})},
    },
  );

  expect(state.items).toEqual(['glucosa']);
});

it('drops only the field that has the wrong type', async () => {
  const state = await restoreDraft({items: ['glucosa'], note: 7}, {version: 1});

  expect(state).toMatchObject({items: ['glucosa'], note: ''});
});

it('writes without a timer when the app enters the background', async () => {
  const {services, store} = await startStore();
  store.dispatch(languageChanged('en'));

  services.appState.visibility.setValue('background');

  expect(services.keyValueStorage.items.get('persist:preferences')).toContain(
    '\\"en\\"',
  );
});
