import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { PickedImage } from '@/services/ImageSource';
import type { Services } from '@/services/Services';

import { createPersistedStore } from '../createPersistedStore';
import { defineStore } from '../defineStore';

const pickRouteSchema = z.object({
  pathname: z.enum(['/import', '/scene']),
  params: z.object({ sessionId: z.string().optional() }).optional(),
});

/** The screen that opened a picker. */
export type PickRoute = z.infer<typeof pickRouteSchema>;

/** Persisted, because Android can end the process while the picker is open. */
export const getPickRouteStore = defineStore(({ storage }) =>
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

/** Resolves to the route that is to receive a pick that outlived its activity, or to null without such a pick. */
export async function recoverPendingPick(services: Services): Promise<PickRoute | null> {
  const images = await services.imageSource.takePendingImages();
  if (images.length === 0) return null;
  const routeStore = getPickRouteStore(services);
  await routeStore.getState().load();
  const route = routeStore.getState().value.route ?? { pathname: '/import' };
  getRecoveredPickStore(services).setState({ pick: { pathname: route.pathname, images } });
  return route;
}
