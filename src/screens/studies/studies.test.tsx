import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {selectCartItems} from '../../store/cartSlice';
import {StudyBadges} from './StudyBadges';

// The real component behind a spy: it renders exactly when its card does.
jest.mock('./StudyBadges', () => ({
  StudyBadges: jest.fn(jest.requireActual('./StudyBadges').StudyBadges),
}));

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Buscar estudios'), query);
  await advanceTime();
}

describe('Studies', () => {
  it('shows the price and the fast of each match', async () => {
    await renderApp({screen: 'Studies'});
    await typeQuery('azucar');

    expect(
      screen.getByRole('button', {name: /Glucosa en sangre/}),
    ).toHaveTextContent(/\$95\.00.*Ayuno 8 h/);
    expect(screen.queryByText('Perfil de lípidos')).toBeNull();
  });

  it('filters by category', async () => {
    await renderApp({screen: 'Studies'});
    fireEvent.press(screen.getByRole('radio', {name: 'Imagen'}));

    expect(screen.getByRole('button', {name: /Mastografía/})).toHaveTextContent(
      /Requiere cita/,
    );
    expect(screen.queryByText('Glucosa en sangre')).toBeNull();
  });

  it('offers the other categories when only they have matches', async () => {
    await renderApp({screen: 'Studies'});
    fireEvent.press(screen.getByRole('radio', {name: 'Orina'}));
    await typeQuery('glucosa');
    fireEvent.press(screen.getByText('Buscar en todas las categorías'));

    expect(await screen.findByText('Glucosa en sangre')).toBeOnTheScreen();
  });

  it('renders no unchanged row while typing', async () => {
    await renderApp({screen: 'Studies'});
    expect(StudyBadges).toHaveBeenCalled();
    jest.mocked(StudyBadges).mockClear();

    for (const query of ['s', 'san', 'sangre', 'sangre g', 'sangre glu']) {
      await typeQuery(query);
    }

    expect(screen.queryByText('Perfil de lípidos')).toBeNull();
    expect(StudyBadges).not.toHaveBeenCalled();
  });

  it('loads the catalog on retry after an error', async () => {
    await renderApp({
      screen: 'Studies',
      arrange({server}) {
        // The app requests the catalog at launch, and again when the screen opens.
        server.failNext('listStudies', 'internal_error');
        server.failNext('listStudies', 'internal_error');
      },
    });
    fireEvent.press(screen.getByRole('button', {name: 'Reintentar'}));

    expect(await screen.findByText('Glucosa en sangre')).toBeOnTheScreen();
  });
});

describe('Study Detail', () => {
  const renderStudy = (studyId: string) =>
    renderApp({screen: 'StudyDetail', params: {studyId}});

  it('shows the preparation, with the caution about fasting', async () => {
    await renderStudy('perfil-lipidos');

    expect(screen.getByText('Ayuno de 12 horas')).toBeOnTheScreen();
    expect(screen.getByText('Sin alcohol el día anterior')).toBeOnTheScreen();
    expect(
      screen.getByText(/pregunta a tu médico antes de ayunar/),
    ).toBeOnTheScreen();
  });

  it('shows what a package saves', async () => {
    await renderStudy('chequeo-basico');

    expect(screen.getByText('Ahorras $80.00')).toBeOnTheScreen();
  });

  it('opens a study that a package contains', async () => {
    await renderStudy('chequeo-basico');
    fireEvent.press(screen.getByRole('button', {name: 'Glucosa en sangre'}));

    expect(await screen.findByText('Ayuno de 8 horas')).toBeOnTheScreen();
  });

  it('adds the study to the cart', async () => {
    const {store} = await renderStudy('glucosa');
    fireEvent.press(screen.getByRole('button', {name: 'Agregar al carrito'}));

    expect(selectCartItems(store.getState())).toMatchObject([
      {studyId: 'glucosa'},
    ]);
  });

  it('disables booking while offline', async () => {
    const {services} = await renderStudy('glucosa');
    act(() => services.network.isConnected.setValue(false));

    expect(screen.getByRole('button', {name: 'Agendar cita'})).toBeDisabled();
  });

  it('explains a study that left the catalog', async () => {
    await renderStudy('unknown');

    expect(
      screen.getByText('Este estudio ya no está disponible'),
    ).toBeOnTheScreen();
  });
});
