import type { Services } from '@/services/Services';

import type { FakeBilling } from '../test/FakeBilling';
import type { FakeClock } from './fakes/FakeClock';
import type { FakeForecast } from './fakes/FakeForecast';

/** What the phone and the browser preview have in common during development. */
export interface DevEnvironment {
  services: Services & { billing: FakeBilling; clock: FakeClock; forecast: FakeForecast };
  /** Returns a URI of the image `svg` that `services.mediaStore.put` accepts. */
  createImageUri(svg: string): string;
}
