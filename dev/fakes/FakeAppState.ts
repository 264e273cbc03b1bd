import type { AppStateEvents } from '@/services/AppStateEvents';

import { Emitter } from './Emitter';

export class FakeAppState implements AppStateEvents {
  private readonly emitter = new Emitter<undefined>();

  onForeground(listener: () => void) {
    return this.emitter.subscribe(listener);
  }

  enterForeground() {
    this.emitter.emit(undefined);
  }
}
