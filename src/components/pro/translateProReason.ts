import { isLimitKind, type ProReason } from '@/domain/pro/proReason';
import { FREE_LIMITS } from '@/domain/records/freeLimits';
import { t } from '@/i18n';

export function translateProReason(reason: ProReason): { title: string; message: string } {
  const params = isLimitKind(reason) ? { limit: FREE_LIMITS[reason] } : undefined;
  return { title: t(`pro.reason.${reason}.title`), message: t(`pro.reason.${reason}.message`, params) };
}
