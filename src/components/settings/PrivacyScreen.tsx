import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { IconBadge } from '../ui/IconBadge';
import { ListGroup } from '../ui/ListGroup';
import { StackScreen } from '../ui/Screen';

const TOPICS = [
  { name: 'device', icon: 'phone-portrait-outline' },
  { name: 'weather', icon: 'partly-sunny-outline' },
  { name: 'sync', icon: 'cloud-outline' },
  { name: 'purchase', icon: 'card-outline' },
  { name: 'systemBackup', icon: 'archive-outline' },
  { name: 'exports', icon: 'share-outline' },
  { name: 'permissions', icon: 'key-outline' },
] as const;

export function PrivacyScreen() {
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <EmptyState
        isCompact
        icon="hand-left-outline"
        title={t('settings.privacy.heading')}
        message={t('settings.privacy.summary')}
      />
      <ListGroup>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <IconBadge icon={icon} size={36} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong" role="heading">
                {t(`settings.privacy.${name}.title`)}
              </AppText>
              <AppText variant="callout" color="textSecondary">
                {t(`settings.privacy.${name}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
