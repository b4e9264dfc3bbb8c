export const account = {
  personPicker: {
    title: 'Who is it for?',
    self: 'For me',
    unknown: 'A family member',
    signIn: 'Sign in to choose a family member',
  },
  dependents: {add: 'Add family member'},
};
