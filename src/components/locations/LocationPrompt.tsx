import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevicePosition } from '@/hooks/locations/useDevicePosition';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getDevicePositionStore } from '@/store/locations/devicePositionStore';
import { selectDeviceLocation } from '@/store/locations/locationSelectionStore';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { PositionFailureBanner } from './PositionFailureBanner';

function openPicker(): void {
  router.navigate('/locations');
}

/** Explains the use of the position before the system asks for it. A refusal opens the picker. */
export function LocationPrompt() {
  const services = useServices();
  const { permission, locate } = useDevicePosition();
  const [selectDevicePosition, isLocating] = useAsyncAction(async () => {
    const location = await locate();
    if (location) await selectDeviceLocation(services, location);
    else if (getDevicePositionStore(services).getState().failure === 'refused') openPicker();
  });
  const canLocate = permission !== 'denied';

  return (
    <Card style={styles.card}>
      <IconBadge icon="navigate" size={48} />
      <AppText variant="heading" role="heading">
        {t('locations.prompt.title')}
      </AppText>
      <AppText color="textSecondary">{t('locations.prompt.message')}</AppText>
      <PositionFailureBanner />
      {canLocate && (
        <Button
          icon="navigate"
          label={t('locations.prompt.useDevice')}
          isLoading={isLocating}
          onPress={selectDevicePosition}
        />
      )}
      <Button
        icon="search"
        variant={canLocate ? 'secondary' : 'primary'}
        label={t('locations.choose')}
        onPress={openPicker}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
