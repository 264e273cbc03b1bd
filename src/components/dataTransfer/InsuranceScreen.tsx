import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef } from 'react';

import { useExport } from '@/hooks/dataTransfer/useExport';
import { useInsuranceForm } from '@/hooks/dataTransfer/useInsuranceForm';
import { t } from '@/i18n';
import { exportInsuranceReport } from '@/store/dataTransfer/exportInsuranceReport';
import type { GearItem } from '@/types/gear';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { RecordGate } from '../ui/RecordGate';
import { StackScreen, useListProps } from '../ui/Screen';
import { ExportStatusScreen } from './ExportStatusScreen';
import { FORMAT_ICONS } from './formatIcons';
import { InsuranceFields } from './InsuranceFields';
import { InsuranceItemRow } from './InsuranceItemRow';
import { MissingSerialBanner } from './MissingSerialBanner';

const COLLECTIONS = ['gear'] as const;

function NoGearState() {
  return (
    <RecordGate collections={COLLECTIONS}>
      <EmptyState
        icon={FORMAT_ICONS.pdf}
        title={t('dataTransfer.insurance.emptyTitle')}
        message={t('dataTransfer.insurance.emptyMessage')}
      >
        <Button
          icon="add"
          label={t('dataTransfer.insurance.addGear')}
          onPress={() => router.navigate('/gear/add')}
        />
      </EmptyState>
    </RecordGate>
  );
}

export function InsuranceScreen() {
  const title = t('dataTransfer.export.pdf.title');
  const listProps = useListProps('stack');
  const listRef = useRef<FlashListRef<GearItem>>(null);
  const { state, percentage, startExport, shareFile, dismissExport } = useExport();
  const form = useInsuranceForm((options) =>
    startExport('pdf', (services, reportProgress) =>
      exportInsuranceReport(services, options, reportProgress),
    ),
  );
  const { items, excludedIds, selectedItems, toggleItem, submitForm } = form;

  if (state) {
    return (
      <ExportStatusScreen
        title={title}
        state={state}
        percentage={percentage}
        onShare={shareFile}
        onDismiss={dismissExport}
      />
    );
  }
  if (items.length === 0) {
    return (
      <StackScreen title={title}>
        <NoGearState />
      </StackScreen>
    );
  }

  const count = selectedItems.length;
  // The banner is in the footer so that the rows do not move when the selection makes it appear.
  const footer = (
    <>
      <MissingSerialBanner items={selectedItems} />
      <Button
        label={
          count > 0
            ? t('dataTransfer.insurance.create', { count })
            : t('dataTransfer.insurance.nothingSelected')
        }
        disabled={count === 0}
        onPress={() => submitForm(() => listRef.current?.scrollToTop({ animated: true }))}
      />
    </>
  );
  return (
    <StackScreen title={title} isScrollable={false} footer={footer}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<InsuranceFields form={form} />}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <InsuranceItemRow item={item} isSelected={!excludedIds.has(item.id)} onToggle={toggleItem} />
          </ListGroupItem>
        )}
      />
    </StackScreen>
  );
}
