import {test as base, expect} from '@playwright/test';

import {
  createAccount,
  createClientAddressHeader,
  signInByApi,
  type Account,
} from './apiClient';
import {PreviewApp} from './previewApp';

export {expect};
export * from './apiClient';
export * from './captureScreen';
export * from './previewApp';

interface TestFixtures {
  app: PreviewApp;
  /** A new patient with a complete profile. Pass it to `app.launchAs`. */
  account: Account;
}

interface WorkerFixtures {
  /** The patient with the sample history, which tests must not change. */
  sampleAccount: Account;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  extraHTTPHeaders: ({}, provide) => provide(createClientAddressHeader()),

  async page({page}, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({page}, provide) => provide(new PreviewApp(page)),

  account: async ({}, provide) => provide(await createAccount()),

  sampleAccount: [
    async ({}, provide) => provide(await signInByApi('ana@example.com')),
    {scope: 'worker'},
  ],
});
