import type { Advice } from '@/domain/exposure/types';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

/** Says that motion and intent have no effect under the Moon and night-sky rules. */
export function FixedRuleNote({ rule }: Pick<Advice, 'rule'>) {
  return rule === 'moon' || rule === 'nightSky' ? <Banner message={t('assistant.fixedRule')} /> : null;
}
