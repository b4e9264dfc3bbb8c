import {fireEvent, render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../views';
import {PdfView} from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdf(props?: Partial<PdfViewProps>) {
  render(
    <PdfView
      file={{
        path: '/cache/Glucosa.pdf',
        name: 'Glucosa.pdf',
        contentType: 'application/pdf',
      }}
      accessibilityLabel="Resultado"
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType(Pdf);
}

it('reads the local file', () => {
  expect(renderPdf().props.source).toEqual({uri: 'file:///cache/Glucosa.pdf'});
});

it('trusts no unknown certificate', () => {
  expect(renderPdf().props.trustAllCerts).toBe(false);
});

it('reports the page count', () => {
  const onLoad = jest.fn();

  fireEvent(renderPdf({onLoad}), 'loadComplete', 3, '/cache/Glucosa.pdf');

  expect(onLoad).toHaveBeenCalledWith(3);
});

it('reports a file that it cannot read', () => {
  const onError = jest.fn();

  fireEvent(renderPdf({onError}), 'error', new Error('corrupt'));

  expect(onError).toHaveBeenCalled();
});
