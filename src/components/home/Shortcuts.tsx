import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

interface ShortcutProps {
  label: string;
  icon: IconName;
  path: string;
  isLocked?: boolean;
}

function Shortcut({ label, icon, path, isLocked = false }: ShortcutProps) {
  return (
    <Card
      accessibilityLabel={isLocked ? t('home.shortcuts.proLabel', { label }) : label}
      onPress={() => router.navigate(path)}
      style={styles.shortcut}
    >
      <Icon name={icon} size={26} color="accentText" />
      <AppText variant="secondaryStrong" color="text" align="center">
        {label}
      </AppText>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color="textSecondary" />
        </View>
      )}
    </Card>
  );
}

export function Shortcuts() {
  const isPro = useIsPro();
  return (
    <View style={styles.row}>
      <Shortcut label={t('home.shortcuts.importPhoto')} icon="download-outline" path="/import" />
      <Shortcut
        label={t('home.shortcuts.analyseScene')}
        icon="scan-outline"
        path="/scene"
        isLocked={!isPro}
      />
      <Shortcut label={t('home.shortcuts.assistant')} icon="aperture-outline" path="/assistant" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  lock: { position: 'absolute', top: spacing.md, right: spacing.md },
});
