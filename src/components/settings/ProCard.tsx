import { View } from 'react-native';

import { openProScreen } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function ProCard() {
  const styles = useStyles();
  const isPro = useIsPro();
  return (
    <View style={styles.card}>
      <ListRow
        leading={
          <View style={styles.disc}>
            <Icon name={isPro ? 'checkmark' : 'aperture'} size={26} color="onAccent" />
          </View>
        }
        title={t('pro.name')}
        subtitle={t(isPro ? 'settings.more.proOwned' : 'settings.more.proOffer')}
        onPress={() => openProScreen('general')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.accentSurface },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
