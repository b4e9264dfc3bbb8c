import type {Services} from '../services';

const STORAGE_KEY = 'installationId';

/** Hermes has no `crypto`. `Math.random` is enough, since the ID is not a secret. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Returns the UUID of this installation, which is its device token. */
export async function getInstallationId(
  storage: Services['keyValueStorage'],
): Promise<string> {
  const storedId = await storage.getItem(STORAGE_KEY);
  if (storedId) {
    return storedId;
  }
  const installationId = createUuid();
  await storage.setItem(STORAGE_KEY, installationId);
  return installationId;
}
