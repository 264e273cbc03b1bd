import { router } from 'expo-router';

import type { ProReason } from '@/domain/pro/proReason';

/** A screen that a link opened can be the only one in the stack. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The current screen stays mounted, so its input is still there when the Pro screen closes. */
export function openProScreen(reason: ProReason): void {
  router.navigate({ pathname: '/pro', params: { reason } });
}
