export const invoices = {
  title: 'Invoices',
  invoice: 'Invoice {{folio}}',
  fiscalFolio: 'Fiscal folio',
  xml: {
    title: 'XML file',
    message:
      'This is the official tax document. Save it or send it to your accountant.',
  },
  empty: {
    title: 'No invoices yet',
    message:
      'Ask for an invoice when you pay, in the app or at the branch. It will appear here as soon as the lab issues it.',
  },
  signedOut: {
    title: 'Your invoices, in one place',
    message: 'Sign in to view and share them as PDF and XML.',
  },
};
