import type {SecureStorage} from '../services/storage';
import type {TokenPair} from './types.generated';

const STORAGE_KEY = 'tokens';

/** Keeps the patient's tokens in secure storage, with a copy in memory for each request. */
export class TokenStore {
  private tokens: TokenPair | null = null;

  constructor(private readonly storage: SecureStorage) {}

  getTokens(): TokenPair | null {
    return this.tokens;
  }

  /** Reads the stored tokens. Unreadable or corrupt ones count as absent. */
  async loadTokens(): Promise<void> {
    try {
      const stored = await this.storage.getItem(STORAGE_KEY);
      const {accessToken, refreshToken} = JSON.parse(stored ?? '{}');
      this.tokens =
        accessToken && refreshToken ? {accessToken, refreshToken} : null;
    } catch {
      this.tokens = null;
    }
  }

  saveTokens({accessToken, refreshToken}: TokenPair): Promise<void> {
    this.tokens = {accessToken, refreshToken};
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(this.tokens));
  }

  clearTokens(): Promise<void> {
    this.tokens = null;
    return this.storage.removeItem(STORAGE_KEY);
  }
}
