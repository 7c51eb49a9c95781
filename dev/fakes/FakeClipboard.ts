import type {Clipboard} from '../../src/platform/clipboard/Clipboard';

export class FakeClipboard implements Clipboard {
  readonly copiedTexts: string[] = [];

  constructor(private readonly onChange?: () => void) {}

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
    this.onChange?.();
  }
}
