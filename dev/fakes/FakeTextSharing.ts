import type { TextSharing } from '@/services/TextSharing';

export class FakeTextSharing implements TextSharing {
  readonly sharedTexts: string[] = [];

  async share(text: string) {
    this.sharedTexts.push(text);
  }
}
