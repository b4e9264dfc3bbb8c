import type {Patient, TokenPair} from '../../src/api/types.generated';
import {ProblemError} from './problem';

export interface Caller {
  patient?: Patient;
  guestOrderId?: string;
}

/** The accounts that the in-memory server knows, and the tokens that it has issued. */
export class FakeSessions {
  readonly patients: Patient[] = [];
  private readonly accessTokens = new Map<string, string>();
  private readonly refreshTokens = new Map<string, string>();
  private readonly guestTokens = new Map<string, string>();
  private tokenCount = 0;

  issueTokens(patientId: string): TokenPair {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    const refreshToken = `refresh-${this.tokenCount}`;
    this.accessTokens.set(accessToken, patientId);
    this.refreshTokens.set(refreshToken, patientId);
    return {accessToken, refreshToken};
  }

  /** A refresh token works once here, so a test notices a duplicate refresh. */
  rotateTokens(refreshToken: string): TokenPair {
    const patientId = this.refreshTokens.get(refreshToken);
    if (!patientId) {
      throw new ProblemError('unauthorized');
    }
    this.refreshTokens.delete(refreshToken);
    return this.issueTokens(patientId);
  }

  issueGuestToken(orderId: string): string {
    this.tokenCount += 1;
    const guestToken = `guest-${this.tokenCount}`;
    this.guestTokens.set(guestToken, orderId);
    return guestToken;
  }

  identifyCaller(token: string): Caller {
    const patientId = this.accessTokens.get(token);
    return {
      patient: this.patients.find(({id}) => id === patientId),
      guestOrderId: this.guestTokens.get(token),
    };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  expireGuestTokens(): void {
    this.guestTokens.clear();
  }

  revokeSessions(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }
}
