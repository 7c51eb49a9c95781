import type {
  IdentityProvider,
  IdentityResult,
  ProviderName,
} from '../../src/platform/identity/IdentityProvider';

export interface IdTokenRequest {
  provider: ProviderName;
  subject: string;
  nonce?: string;
}

export type IdTokenIssuer = (
  request: IdTokenRequest,
) => Promise<{idToken: string; authorizationCode?: string}>;

/** Issues the unsigned token that the in-memory server accepts: the request as JSON. */
export const issueUnsignedIdToken: IdTokenIssuer = async request => ({
  idToken: JSON.stringify(request),
});

export class FakeIdentityProvider implements IdentityProvider {
  isConfigured = true;
  requiresNonce: boolean;
  /** The result of the provider's sign-in UI. */
  outcome: IdentityResult['status'] = 'authorized';
  /** The provider's ID of the user who signs in. */
  subject: string;
  requestCount = 0;

  constructor(
    private readonly provider: ProviderName,
    private readonly issueIdToken: IdTokenIssuer = issueUnsignedIdToken,
    private readonly onChange?: () => void,
  ) {
    this.requiresNonce = provider !== 'google';
    this.subject = `${provider}-user`;
  }

  async requestIdToken(nonce?: string): Promise<IdentityResult> {
    this.requestCount += 1;
    this.onChange?.();
    if (this.outcome !== 'authorized') {
      return {status: this.outcome};
    }
    const {provider, subject} = this;
    const token = await this.issueIdToken({provider, subject, nonce});
    return {status: 'authorized', ...token};
  }
}
