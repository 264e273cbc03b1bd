import type { Connectivity } from '@/services/Connectivity';

import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  isOnline = true;
  private readonly emitter = new Emitter<boolean>();

  onChange(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.emitter.subscribe(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.emitter.emit(isOnline);
  }
}
