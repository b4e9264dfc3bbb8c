import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {fillField, pressButton} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {Branch} from '../../api/types.generated';
import {List} from '../../components';

const DISTANCE = /^[\d.,]+ k?m$/;

// The list recycles its rows, so their order in the tree is not their order on screen.
const listBranchNames = () =>
  screen.UNSAFE_getByType(List).props.data.map((branch: Branch) => branch.name);

function layOutMap() {
  const map = screen.getByLabelText('Mapa de sucursales');
  fireEvent(map, 'layout', {nativeEvent: {layout: {width: 358, height: 220}}});
  return within(map);
}

describe('Branches', () => {
  it('sorts by name and does not prompt until the patient asks', async () => {
    const {services} = await renderApp({screen: 'Branches'});

    expect(listBranchNames()).toEqual([
      'Coyoacán',
      'Del Valle',
      'Polanco',
      'Tijuana Río',
    ]);
    expect(screen.queryByText(DISTANCE)).toBeNull();
    expect(services.location.permission.getValue()).toBe('requestable');
  });

  it('sorts by distance when the location is allowed', async () => {
    await renderApp({
      screen: 'Branches',
      arrange: ({services}) => services.location.permission.setValue('granted'),
    });

    expect(listBranchNames()).toEqual([
      'Del Valle',
      'Polanco',
      'Coyoacán',
      'Tijuana Río',
    ]);
    expect(screen.getByText('1.6 km')).toBeOnTheScreen();
  });

  it('explains the order after the patient denies the location', async () => {
    const {services} = await renderApp({screen: 'Branches'});
    services.location.promptResult.setValue('requestable');
    await pressButton('Usar mi ubicación');

    expect(
      screen.getByText('Sin tu ubicación, las ordenamos por nombre.'),
    ).toBeOnTheScreen();
  });

  it('shows distances on return from allowing a blocked location in the settings', async () => {
    const {services} = await renderApp({
      screen: 'Branches',
      arrange: device =>
        device.services.location.permission.setValue('blocked'),
    });
    await pressButton('Abrir ajustes');
    expect(services.browser.externalUrls.getValue()).toEqual(['app-settings:']);

    services.location.permission.setValue('granted');
    act(() => services.appState.visibility.setValue('foreground'));

    expect(await screen.findByText('1.6 km')).toBeOnTheScreen();
  });

  it('offers a retry when the position times out', async () => {
    const {services} = await renderApp({screen: 'Branches'});
    const located = services.location.positionResult.getValue();
    services.location.positionResult.setValue({status: 'timeout'});
    await pressButton('Usar mi ubicación');

    services.location.positionResult.setValue(located);
    await pressButton('Reintentar');

    expect(screen.getByText('1.6 km')).toBeOnTheScreen();
  });

  it.each([
    ['TIJUANA', ['Tijuana Río']],
    ['cdmx', ['Coyoacán', 'Del Valle', 'Polanco']],
  ])('searches by the city "%s"', async (query, expected) => {
    await renderApp({screen: 'Branches'});
    await fillField('Buscar sucursales', query);

    expect(listBranchNames()).toEqual(expected);
  });

  it('splits a cluster into pins when it is pressed', async () => {
    await renderApp({screen: 'Branches'});
    const map = layOutMap();
    await pressButton('Acercar a 3 sucursales');

    expect(map.getByLabelText('Marcador de Polanco')).toBeOnTheScreen();
  });

  it('moves the map to a branch that is chosen in the list', async () => {
    await renderApp({screen: 'Branches'});
    const map = layOutMap();
    await pressButton('Ver Del Valle en el mapa');

    expect(map.getByLabelText('Marcador de Del Valle')).toBeOnTheScreen();
    expect(map.queryByLabelText(/^Acercar a/)).toBeNull();
  });
});

describe('Branch Detail', () => {
  const renderBranch = (branchId: string) =>
    renderApp({screen: 'BranchDetail', params: {branchId}});

  it("changes from open to closed at the branch's closing time", async () => {
    jest.setSystemTime(new Date('2027-01-12T00:59:00Z'));
    await renderBranch('del-valle');
    expect(screen.getByText('Abierto · cierra a las 19:00')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(
      screen.getByText('Cerrado · abre mañana a las 7:00'),
    ).toBeOnTheScreen();
  });

  it('calls the branch', async () => {
    const {services} = await renderBranch('del-valle');
    await pressButton(/Llamar/);

    expect(services.browser.externalUrls.getValue()).toEqual([
      'tel:+525555500101',
    ]);
  });

  it('says so when the device cannot place a call', async () => {
    const {services} = await renderBranch('del-valle');
    jest
      .spyOn(services.browser, 'dialPhone')
      .mockRejectedValue(new Error('no dialer'));
    await pressButton(/Llamar/);

    expect(
      screen.getByText('No pudimos abrirlo en este teléfono.'),
    ).toBeOnTheScreen();
  });
});
