import {fireEvent, screen} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';

import {buildOrderStudy} from '../../../dev/api/orders';
import {setIsConnected} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import type {ImageItem, OrderStudy} from '../../api/types.generated';

const REPORT_TEXT = 'Hallazgos benignos. BI-RADS 2.';
const IMAGES = [1, 2, 3, 4, 5].map(
  (number): ImageItem => ({
    key: `image-${number}`,
    modality: 'mammogram',
    width: 4000,
    height: 5000,
    label: `Vista ${number}`,
    reportText: number === 1 ? REPORT_TEXT : undefined,
  }),
);
const HIDDEN = {includeHiddenElements: true};

async function openViewer(
  study: Partial<OrderStudy> = {},
  arrange?: (device: TestDevice) => unknown,
) {
  const app = await renderApp({
    isSignedIn: true,
    screen: 'ImageViewer',
    params: {orderId: 'order-1', studyId: 'mastografia'},
    arrange(device) {
      device.server.orders.publishOrder({
        studies: [
          buildOrderStudy({
            studyId: 'mastografia',
            name: 'Mastografía',
            imageSeries: IMAGES,
            ...study,
          }),
        ],
      });
      arrange?.(device);
    },
  });
  const viewport = screen.queryByTestId('image-viewport');
  if (viewport) {
    fireEvent(viewport, 'layout', {
      nativeEvent: {layout: {width: 400, height: 400}},
    });
    await advanceTime();
  }
  return app;
}

const getImage = (number = 1) =>
  screen.getByRole('img', {name: `Mastografía · Vista ${number}`});

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(1000);
}

async function zoomIn() {
  fireEvent(getImage(), 'accessibilityAction', {
    nativeEvent: {actionName: 'zoomIn'},
  });
  await advanceTime(1000);
}

describe('ImageViewer', () => {
  it('loads only the current image and its neighbour, and writes neither to disk', async () => {
    const {server, services} = await openViewer();

    expect(getImage()).toBeOnTheScreen();
    expect(
      server.getRequests('getFileLink').map(({params}) => params.key),
    ).toEqual(['image-1', 'image-2']);
    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('decodes one image at full size, and only while it is zoomed', async () => {
    await openViewer();
    expect(screen.queryByTestId('full-size-image', HIDDEN)).toBeNull();

    await zoomIn();

    expect(screen.getByText('Zoom 2.0×')).toBeOnTheScreen();
    expect(screen.getByTestId('full-size-image', HIDDEN)).toHaveProp(
      'resizeMethod',
      'none',
    );
  });

  it('keeps the report of the series on an image that has none', async () => {
    await openViewer();

    await pressButton('Imagen siguiente');

    expect(screen.getByText('Imagen 2 de 5 · Vista 2')).toBeOnTheScreen();
    expect(screen.getByText(REPORT_TEXT)).toBeOnTheScreen();
  });

  it('applies contrast with what the platform supports', async () => {
    await openViewer();

    fireEvent(screen.getByLabelText('Contraste'), 'valueChange', 100);

    const blendLayers = getImage().findAll(
      node =>
        typeof node.type === 'string' && node.props.style?.[1]?.mixBlendMode,
    );
    const {filter} = StyleSheet.flatten(getImage().props.style);
    expect({filter, layerCount: blendLayers.length}).toEqual(
      Platform.select<object>({
        android: {filter: [{brightness: 1}, {contrast: 2}], layerCount: 0},
        ios: {filter: undefined, layerCount: 2},
      }),
    );
  });

  it('resets the zoom and the tone', async () => {
    await openViewer();
    await zoomIn();
    fireEvent(screen.getByLabelText('Brillo'), 'valueChange', 80);

    await pressButton('Restablecer imagen');

    expect(screen.queryByText(/^Zoom/)).toBeNull();
    expect(screen.getByLabelText('Brillo')).toHaveProp('value', 50);
  });

  it('shows progress while an image loads', async () => {
    await openViewer({}, ({server}) => server.holdNext('getFileLink'));

    expect(
      screen.getByRole('progressbar', {name: 'Cargando imagen'}),
    ).toBeOnTheScreen();
  });

  it('retries an image that failed', async () => {
    await openViewer({}, ({server}) =>
      server.failNext('getFileLink', 'service_unavailable'),
    );

    await pressButton('Reintentar');

    expect(getImage()).toBeOnTheScreen();
  });

  it('retries a failed image when the connection returns', async () => {
    const {services} = await openViewer({}, ({server}) =>
      server.failNext('getFileLink', 'offline'),
    );
    await setIsConnected({services}, false);

    await setIsConnected({services}, true);

    expect(await screen.findByRole('img', {name: /Vista 1/})).toBeOnTheScreen();
  });

  it('keeps the image when its screen is measured with no area', async () => {
    await openViewer();

    fireEvent(screen.getByTestId('image-viewport'), 'layout', {
      nativeEvent: {layout: {width: 0, height: 0}},
    });

    expect(getImage()).toBeOnTheScreen();
  });

  it('shares the current image', async () => {
    const {services} = await openViewer();

    await pressButton('Compartir imagen');

    expect(services.files.shareOffer.getValue()).toMatchObject({
      file: {name: 'Ana-2027-01-11-Mastografia-1.jpg'},
    });
  });

  it('leaves no file after sharing', async () => {
    const {services} = await openViewer();

    await pressButton('Compartir imagen');

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('explains that a withdrawn study has no images', async () => {
    await openViewer({status: 'withdrawn', imageSeries: []});

    expect(screen.getByText('No hay imágenes disponibles')).toBeOnTheScreen();
  });
});
