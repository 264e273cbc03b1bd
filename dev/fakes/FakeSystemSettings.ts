import type { SystemSettings } from '@/services/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async open() {
    this.openCount += 1;
  }
}
