export const account = {
  personPicker: {
    title: '¿Para quién es?',
    self: 'Para mí',
    unknown: 'Un familiar',
    signIn: 'Inicia sesión para elegir a un familiar',
  },
  dependents: {add: 'Agregar familiar'},
};
