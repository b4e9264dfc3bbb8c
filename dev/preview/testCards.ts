/** The cards that the provider in server/dev/fakepayment knows. */
export const TEST_CARDS = {
  approved: {number: '4242 4242 4242 4242', outcome: 'Approved'},
  declined: {number: '4000 0000 0000 0002', outcome: 'Declined'},
  insufficientFunds: {number: '4000 0000 0000 9995', outcome: 'No funds'},
  expired: {number: '4000 0000 0000 0069', outcome: 'Expired'},
  neverConfirmed: {number: '4000 0000 0000 0119', outcome: 'No answer'},
  confirmedLate: {number: '4000 0000 0000 0259', outcome: 'At minute 16'},
};
