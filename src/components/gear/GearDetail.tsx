import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/domain/time/formatDate';
import { goBack } from '@/hooks/navigation';
import { openGearEditor, useDeleteGear } from '@/hooks/gear/useGearActions';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { GearItem } from '@/types/gear';

import { LinkedSessions } from '../journal/LinkedSessions';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { listSpecifications } from './describeGear';
import { GearAttachments } from './GearAttachments';
import { GearThumbnail } from './GearThumbnail';
import { GearValueCard } from './GearValueCard';
import { MaintenanceLog } from './MaintenanceLog';

export function GearDetail({ item }: { item: GearItem }) {
  const deleteGear = useDeleteGear();
  const specifications = listSpecifications(item);
  return (
    <StackScreen
      title={t(`gear.kind.${item.kind}`)}
      actions={
        <>
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={async () => (await deleteGear(item)) && goBack()}
          />
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => openGearEditor(item.id)}
          />
        </>
      }
    >
      <View style={styles.header}>
        <GearThumbnail item={item} size={88} />
        <View style={styles.names}>
          {item.brand !== '' && <AppText color="textSecondary">{item.brand}</AppText>}
          <AppText variant="heading" role="heading">
            {item.model}
          </AppText>
        </View>
      </View>
      <GearValueCard item={item} />
      {item.notes !== '' && (
        <Card label={t('gear.field.notes')}>
          <AppText selectable>{item.notes}</AppText>
        </Card>
      )}
      {specifications.length > 0 && (
        <>
          <SectionLabel>{t('gear.form.specifications')}</SectionLabel>
          <ListGroup>
            {specifications.map((specification) => (
              <InfoRow key={specification.label} {...specification} />
            ))}
          </ListGroup>
        </>
      )}
      <SectionLabel>{t('gear.detail.ownership')}</SectionLabel>
      <ListGroup>
        <InfoRow label={t('gear.field.serial')} value={item.serial} />
        <InfoRow
          label={t('gear.field.purchaseDate')}
          value={item.purchaseDate && formatDate(item.purchaseDate)}
        />
        <InfoRow label={t('gear.field.seller')} value={item.seller} />
        <InfoRow
          label={t('gear.field.condition')}
          value={item.condition && t(`gear.condition.${item.condition}`)}
        />
      </ListGroup>
      <GearAttachments item={item} />
      <MaintenanceLog item={item} />
      <LinkedSessions gearId={item.id} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  names: { flex: 1 },
});
