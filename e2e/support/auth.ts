import type {PreviewApp} from './previewApp';

/** Goes from Welcome to the code step. */
export async function requestCodeInApp(app: PreviewApp, email: string) {
  await app.getButton('Iniciar sesión').click();
  await app.getField('Correo electrónico').fill(email);
  await app.getButton('Enviar código').click();
}
