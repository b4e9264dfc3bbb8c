export const invoices = {
  title: 'Facturas',
  invoice: 'Factura {{folio}}',
  fiscalFolio: 'Folio fiscal',
  xml: {
    title: 'Archivo XML',
    message:
      'Es el comprobante con validez fiscal. Guárdalo o envíaselo a tu contador.',
  },
  empty: {
    title: 'Aún no tienes facturas',
    message:
      'Pide tu factura al pagar, en la app o en la sucursal. Aparecerá aquí en cuanto el laboratorio la emita.',
  },
  signedOut: {
    title: 'Tus facturas, en un solo lugar',
    message: 'Inicia sesión para verlas y compartirlas en PDF y XML.',
  },
};
