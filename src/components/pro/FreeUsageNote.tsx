import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { FREE_LIMITS, type LimitKind } from '@/domain/records/freeLimits';
import { openProScreen } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** "3 of 3 free lenses · Go unlimited", below a list. Pro users see nothing. */
export function FreeUsageNote({ kind, usedCount }: { kind: LimitKind; usedCount: number }) {
  if (useIsPro()) return null;
  return (
    <Touchable onPress={() => openProScreen(kind)} style={styles.note}>
      <AppText variant="secondary" align="center">
        {t(`pro.usage.${kind}`, { used: usedCount, limit: FREE_LIMITS[kind] })}
        {' · '}
        <AppText variant="secondaryStrong" color="accentText">
          {t('pro.goUnlimited')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ note: { minHeight: MIN_TOUCH_SIZE + 4, justifyContent: 'center' } });
