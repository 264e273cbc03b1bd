import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevicePosition } from '@/hooks/locations/useDevicePosition';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

/** Says why there is no device position. Renders nothing otherwise. */
export function PositionFailureBanner() {
  const { systemSettings } = useServices();
  const { permission, failure } = useDevicePosition();
  const [openSettings] = useAsyncAction(() => systemSettings.open(), 'locations.device.settingsFailed');

  if (permission === 'denied' || failure === 'refused') {
    return (
      <Banner
        title={t('locations.device.refusedTitle')}
        message={t('locations.device.refusedMessage')}
        action={{ label: t('common.openSettings'), variant: 'tinted', onPress: openSettings }}
      />
    );
  }
  return failure && <Banner tone="warning" message={t(`locations.device.failure.${failure}`)} />;
}
