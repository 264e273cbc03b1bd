import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';

const TOOLS = [
  { name: 'reminders', path: '/reminders', icon: 'notifications-outline', requiresPro: true },
  { name: 'locations', path: '/locations', icon: 'location-outline', requiresPro: false },
  { name: 'statistics', path: '/statistics', icon: 'stats-chart-outline', requiresPro: true },
  { name: 'lensFinder', path: '/gear/finder', icon: 'search-outline', requiresPro: false },
] as const;

export function ToolGrid() {
  const isPro = useIsPro();
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ name, path, icon, requiresPro }) => (
        <Card key={name} onPress={() => router.navigate(path)} style={styles.tile}>
          <View style={styles.symbols}>
            <IconBadge icon={icon} />
            {requiresPro && !isPro && <Badge icon="lock-closed" label={t('pro.badge')} />}
          </View>
          <AppText variant="bodyStrong">{t(`settings.more.${name}`)}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: { flexGrow: 1, flexBasis: '40%' },
  symbols: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
