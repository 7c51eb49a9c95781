import type {TokenStorage} from '../../src/platform/storage/TokenStorage';

export class FakeTokenStorage implements TokenStorage {
  constructor(
    public token: string | null = null,
    private readonly onChange?: () => void,
  ) {}

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
    this.onChange?.();
  }

  async clearToken(): Promise<void> {
    this.token = null;
    this.onChange?.();
  }
}
