import { StyleSheet, View } from 'react-native';

import type { ProReason } from '@/domain/pro/proReason';
import { usePurchase, type PurchaseNotice } from '@/hooks/usePurchase';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StackScreen } from '../ui/Screen';
import { ComparisonTable } from './ComparisonTable';
import { translateProReason } from './translateProReason';

const ERROR_NOTICES: readonly (PurchaseNotice | 'refunded')[] = ['failed', 'unreachable', 'notSaved'];

function BuyButton({ product, notice, isBusy, buy, reloadProduct }: ReturnType<typeof usePurchase>) {
  if (isBusy) return <Button label={t('pro.buying')} isLoading onPress={buy} />;
  if (product === 'loading') return <Button label={t('pro.loadingPrice')} isLoading onPress={buy} />;
  if (product !== 'missing')
    return (
      <Button label={t('pro.buy', { price: product.price })} disabled={notice === 'pending'} onPress={buy} />
    );
  if (notice === 'unavailable') return <Button label={t('pro.buyWithoutPrice')} disabled onPress={buy} />;
  return <Button label={t('common.retry')} onPress={reloadProduct} />;
}

export function ProOffer({ reason, wasRefunded }: { reason: ProReason; wasRefunded: boolean }) {
  const purchase = usePurchase();
  const { title, message } = translateProReason(reason);
  const notice = purchase.notice ?? (wasRefunded ? 'refunded' : null);
  return (
    <StackScreen
      title=""
      dismissal="close"
      actions={
        <Button
          label={t('pro.restore')}
          variant="plain"
          size="small"
          disabled={purchase.isBusy}
          onPress={purchase.restore}
        />
      }
      footer={
        <>
          {notice && (
            <Banner
              tone={ERROR_NOTICES.includes(notice) ? 'error' : 'info'}
              title={t(`pro.notice.${notice}.title`)}
              message={t(`pro.notice.${notice}.message`)}
            />
          )}
          <BuyButton {...purchase} />
          <AppText variant="secondary" align="center">
            {t('pro.terms')}
          </AppText>
        </>
      }
    >
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <Icon name="aperture" size={22} color="accentText" />
          <AppText variant="bodyStrong" color="accentText">
            {t('pro.name')}
          </AppText>
        </View>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <ComparisonTable />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
