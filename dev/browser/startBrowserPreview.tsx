import { registerApp } from '@/registerApp';
import { applyPurchaseUpdate } from '@/store/entitlementStore';
import { getPreferencesStore } from '@/store/preferencesStore';
import type { Preferences } from '@/types/preferences';

import { DevMenu } from '../menu/DevMenu';
import { loadSampleData, type SampleSize } from '../sample/loadSampleData';
import { seedRecords, type SeedRecords } from '../seedRecords';
import { createEmulatorSyncBackend } from '../sync/createEmulatorSyncBackend';
import { createBrowserServices } from './createBrowserServices';
import { setFontScale } from './setFontScale';

async function createPreview() {
  const services = await createBrowserServices();
  const environment = { services, createImageUri: (svg: string) => `data:image/svg+xml;base64,${btoa(svg)}` };
  return {
    ...environment,
    grantPro() {
      services.billing.isOwned = true;
      return applyPurchaseUpdate(services, services.billing.getPurchase());
    },
    loadSampleData: (size: SampleSize) => loadSampleData(environment, size),
    /** Changes the theme without a write, which a test can have set to fail. */
    showTheme: (theme: Preferences['theme']) =>
      getPreferencesStore(services).setState(({ value }) => ({ value: { ...value, theme } })),
    seedRecords: (records: SeedRecords) => seedRecords(services, records),
    setFontScale,
    setPreferences: (changes: Partial<Preferences>) =>
      getPreferencesStore(services).getState().update(changes),
  };
}

export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    preview: Preview;
    /** Set by a browser test. It runs before the first render, and replaces the developer menu. */
    preparePreview?(preview: Preview): Promise<void>;
  }
}

export async function startBrowserPreview(): Promise<void> {
  const preview = await createPreview();
  window.preview = preview;
  if (window.preparePreview) {
    await window.preparePreview(preview);
    registerApp(preview.services);
    return;
  }

  preview.services.clock.time = null;
  preview.services.clock.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const services = { ...preview.services, syncBackend: createEmulatorSyncBackend(location.hostname) };
  registerApp(services, <DevMenu environment={{ ...preview, services }} />);
}
