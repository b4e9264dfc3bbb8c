import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {createTestDevice} from '../../../dev/testing/testDevice';

describe('Health Guide', () => {
  it("searches the articles' text", async () => {
    await renderApp({screen: 'Guide'});
    fireEvent.changeText(screen.getByLabelText('Buscar artículos'), 'arterias');

    expect(screen.getByText('Qué es el colesterol')).toBeOnTheScreen();
    expect(screen.queryByText('Cómo hacer bien el ayuno')).toBeNull();
  });

  it('filters by topic', async () => {
    await renderApp({screen: 'Guide'});
    fireEvent.press(screen.getByRole('radio', {name: 'Preparación'}));

    expect(screen.getByText('Cómo hacer bien el ayuno')).toBeOnTheScreen();
    expect(screen.queryByText('Qué es el colesterol')).toBeNull();
  });

  it('lists a topic once however the lab spells it', async () => {
    await renderApp({
      screen: 'Guide',
      arrange({server}) {
        server.catalog.guide.articles[1].topic = 'PREPARACION';
      },
    });

    expect(screen.getAllByRole('radio', {name: /preparaci/i})).toHaveLength(1);
  });

  it('shows an article without a translation in Spanish', async () => {
    await renderApp({screen: 'Guide', device: createTestDevice(['en-US'])});

    expect(screen.getByText('How to fast')).toBeOnTheScreen();
    expect(screen.getByText('Qué es el colesterol')).toBeOnTheScreen();
  });
});

describe('Article', () => {
  it('shows the body, the source line and the related studies', async () => {
    await renderApp({screen: 'Article', params: {articleId: 'ayuno'}});

    expect(
      screen.getByRole('heading', {name: 'Durante el ayuno'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('Fuente: Contenido de muestra')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Glucosa en sangre'}),
    ).toBeOnTheScreen();
  });

  it('opens an HTTPS link and leaves a javascript: link inert', async () => {
    const {services} = await renderApp({
      screen: 'Article',
      params: {articleId: 'ayuno'},
      arrange({server}) {
        server.catalog.guide.articles[0].body =
          '<a href="javascript:alert(1)">Uno</a> <a href="https://example.com">Dos</a>';
      },
    });
    fireEvent.press(screen.getByRole('link'));
    await advanceTime();

    expect(services.browser.page.getValue()?.url).toBe('https://example.com');
  });
});

describe('Certifications', () => {
  it('writes to the published address', async () => {
    const {services} = await renderApp({screen: 'Certifications'});
    fireEvent.press(screen.getByText('Escribir un correo'));

    expect(services.browser.externalUrls.getValue()).toEqual([
      'mailto:contacto@example.com',
    ]);
  });

  it('does not call an expired certification valid', async () => {
    await renderApp({
      screen: 'Certifications',
      arrange({server}) {
        server.catalog.guide.labProfile!.certifications[0].validUntil =
          '2027-01-10';
      },
    });

    expect(screen.getByText('Venció el 10 ene 2027')).toBeOnTheScreen();
  });
});
