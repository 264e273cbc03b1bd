import { View } from 'react-native';

import { formatGearName } from '@/domain/gear/gearNames';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { GearDraft } from '@/types/catalog';

import { GEAR_KIND_ICONS } from '../gear/gearKindIcons';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface NewGearCardProps {
  drafts: readonly GearDraft[];
  isAdding: boolean;
  onAdd(): void;
  /** Absent when `drafts` is one item that the metadata identifies. */
  onChoose?(): void;
}

function getTitle(drafts: readonly GearDraft[]): string {
  const kinds = drafts.map(({ kind }) => kind).join();
  if (kinds === 'body') return t('photo.gear.newBody');
  if (kinds === 'lens') return t('photo.gear.newLens');
  return kinds === 'body,lens'
    ? t('photo.gear.newBodyAndLens')
    : t('photo.gear.newItems', { count: drafts.length });
}

export function NewGearCard({ drafts, isAdding, onAdd, onChoose }: NewGearCardProps) {
  const styles = useStyles();
  const addAction = { label: t('photo.gear.add'), isLoading: isAdding, onPress: onAdd };
  if (!onChoose) {
    return (
      <Banner
        tone="accent"
        title={getTitle(drafts)}
        message={drafts.map(formatGearName).join()}
        action={addAction}
      />
    );
  }
  return (
    <View style={styles.card}>
      <AppText variant="calloutStrong">{getTitle(drafts)}</AppText>
      {drafts.map((draft, index) => (
        <View key={index} style={styles.item}>
          <Icon name={GEAR_KIND_ICONS[draft.kind]} size={18} color="accentText" />
          <AppText variant="callout" style={styles.name}>
            {formatGearName(draft)}
          </AppText>
        </View>
      ))}
      <View style={styles.actions}>
        <Button
          variant="plain"
          size="small"
          label={t(drafts.length > 1 ? 'photo.gear.chooseItem' : 'photo.gear.chooseLens')}
          style={styles.chooseButton}
          onPress={onChoose}
        />
        <Button size="small" style={styles.addButton} {...addAction} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentSurface,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
  chooseButton: { paddingHorizontal: 0 },
  addButton: { marginLeft: 'auto' },
}));
