import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { PickedImage } from '@/services/ImageSource';
import type { Services } from '@/services/Services';

import { createPersistedStore } from '../createPersistedStore';
import { defineStore } from '../defineStore';
import { ATTACHMENT_FIELDS, attachImages } from '../gearAttachments';

const pickRouteSchema = z.union([
  z.object({
    pathname: z.enum(['/import', '/scene']),
    params: z.object({ sessionId: z.string().optional() }).optional(),
  }),
  z.object({
    pathname: z.literal('/gear/[id]'),
    params: z.object({ id: z.string(), field: z.enum(ATTACHMENT_FIELDS) }),
  }),
]);

/** The screen that opened a picker. */
export type PickRoute = z.infer<typeof pickRouteSchema>;

/** Persisted, because Android can end the process while the picker is open. */
const getPickRouteStore = defineStore(({ storage }) =>
  createPersistedStore<{ route: PickRoute | null }>({
    storage,
    key: 'pickRoute',
    schema: z.object({ route: pickRouteSchema.nullable() }),
    defaults: { route: null },
  }),
);

/** Holds a recovered pick until the screen at `pathname` takes it. */
export const getRecoveredPickStore = defineStore(() =>
  createStore<{ pick: { pathname: PickRoute['pathname']; images: PickedImage[] } | null }>(() => ({
    pick: null,
  })),
);

/** Runs `openPicker`, and stores `route` meanwhile for `recoverPendingPick`. */
export async function runRecoverablePick<Result>(
  services: Services,
  route: PickRoute,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  const { update } = getPickRouteStore(services).getState();
  // A full disk must not stop the user from reading a photo's settings.
  await update({ route }).catch(services.logError);
  try {
    return await openPicker();
  } finally {
    update({ route: null }).catch(services.logError);
  }
}

/** Resolves to the route that is to receive a pick that outlived its activity, or to null without such a pick. */
export async function recoverPendingPick(services: Services): Promise<PickRoute | null> {
  const images = await services.imageSource.takePendingImages();
  if (images.length === 0) return null;
  const routeStore = getPickRouteStore(services);
  await routeStore.getState().load();
  const route = routeStore.getState().value.route ?? { pathname: '/import' };
  if (route.pathname === '/gear/[id]') {
    const { id, field } = route.params;
    // The item's screen shows the progress and any failure.
    void attachImages(
      services,
      id,
      images.map(({ uri }) => ({ field, uri })),
    );
  } else {
    getRecoveredPickStore(services).setState({ pick: { pathname: route.pathname, images } });
  }
  return route;
}
