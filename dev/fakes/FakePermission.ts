/** The answer to a system prompt, or a function that asks for it. */
export type PromptAnswer<Permission> = Permission | (() => Promise<Permission>);

/** The permission state and system prompt that the location and notification fakes share. */
export abstract class FakePermission<Permission extends string> {
  permission: Permission;
  permissionRequestCount = 0;

  /** The prompt appears only while `permission` is `promptablePermission`, the initial state. */
  protected constructor(
    private readonly promptablePermission: Permission,
    public promptAnswer: PromptAnswer<Permission>,
    protected readonly onChange?: () => void,
  ) {
    this.permission = promptablePermission;
  }

  async getPermission(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<Permission> {
    this.permissionRequestCount += 1;
    if (this.permission === this.promptablePermission) {
      const answer = this.promptAnswer;
      this.permission = typeof answer === 'function' ? await answer() : answer;
    }
    this.onChange?.();
    return this.permission;
  }
}
