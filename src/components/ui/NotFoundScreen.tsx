import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StackScreen } from './Screen';

/** For an unknown route, or a link to a deleted record. */
export function NotFoundScreen() {
  return (
    <StackScreen title="">
      <EmptyState
        icon="compass-outline"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFoundMessage')}
      >
        <Button label={t('common.errors.goBack')} onPress={goBack} />
      </EmptyState>
    </StackScreen>
  );
}
