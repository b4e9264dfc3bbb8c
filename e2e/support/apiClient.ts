import {randomInt, randomUUID} from 'node:crypto';

import {expect} from '@playwright/test';

import {fetchNewestMessage, findSignInCode} from '../../dev/preview/mailbox';
import type {
  Dependent,
  Patient,
  ProfileInput,
  SignInResult,
} from '../../src/api/types.generated';
import {SERVER_URL} from './environment';

const LAB_API_KEY = 'dev-lab-key-0123456789abcdef01234567';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the development server, and throws on any status but 2xx. */
export class ApiClient {
  constructor(private readonly headers: Record<string, string>) {}

  async request<Result = void>(
    method: Method,
    path: string,
    body?: unknown,
  ): Promise<Result> {
    const response = await fetch(SERVER_URL + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...this.headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }
}

export const labClient = new ApiClient({'X-API-Key': LAB_API_KEY});

/** Returns a header that gives a test its own per-IP rate limits. */
export function createClientAddressHeader() {
  const address = [10, randomInt(256), randomInt(256), randomInt(1, 255)];
  return {'X-Forwarded-For': address.join('.')};
}

export function createEmailAddress(): string {
  return `patient-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for a sign-in code in the mailbox of `email` that is not `previousCode`. */
export async function waitForSignInCode(
  email: string,
  previousCode?: string,
): Promise<string> {
  let code = '';
  await expect(async () => {
    code = findSignInCode(await fetchNewestMessage(SERVER_URL, email)) ?? '';
    expect(['', previousCode]).not.toContain(code);
  }).toPass({intervals: [50, 100, 250], timeout: 20_000});
  return code;
}

export interface Account extends SignInResult {
  /** Calls the API as this patient. */
  api: ApiClient;
}

/** Starts a session for `email`, which creates the account on first use. */
export async function signInByApi(email: string): Promise<Account> {
  const session = await new ApiClient({}).request<SignInResult>(
    'POST',
    '/dev/sessions',
    {email},
  );
  const api = new ApiClient({
    ...createClientAddressHeader(),
    Authorization: `Bearer ${session.accessToken}`,
  });
  return {...session, api};
}

/** Creates a new account with a complete profile. */
export async function createAccount(
  profile?: Partial<ProfileInput>,
): Promise<Account> {
  const account = await signInByApi(createEmailAddress());
  const patient = await account.api.request<Patient>('PUT', '/me', {
    fullName: 'Elena Torres Vega',
    birthDate: '1985-06-15',
    sex: 'F',
    phone: '5512345678',
    privacyNoticeVersion: 'test',
    ...profile,
  });
  return {...account, patient};
}

/** Adds a child of the account holder. */
export function addDependent({api}: Account, fullName: string) {
  return api.request<Dependent>('POST', '/dependents', {
    fullName,
    birthDate: '2016-04-12',
    sex: 'F',
    relation: 'child',
  });
}
