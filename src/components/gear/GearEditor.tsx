import { router } from 'expo-router';
import { useController } from 'react-hook-form';

import { goBack } from '@/hooks/navigation';
import { useAttachmentPicker } from '@/hooks/gear/useGearAttachments';
import { useGearForm } from '@/hooks/gear/useGearForm';
import { t } from '@/i18n';
import { ATTACHMENT_FIELDS } from '@/store/gearAttachments';
import type { GearDraft } from '@/types/catalog';
import { GEAR_KINDS, type GearItem } from '@/types/gear';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';
import { AttachmentStrip } from './AttachmentStrip';
import { GearAttachments } from './GearAttachments';
import { OwnershipFields } from './OwnershipFields';
import { SpecificationFields } from './SpecificationFields';

/** The form for a saved item or a draft. Only a blank draft can change its kind, which free limits depend on. */
export function GearEditor({ item }: { item: GearItem | GearDraft }) {
  const { form, attachments, setAttachments, save, isSaving } = useGearForm(item);
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const pickAttachments = useAttachmentPicker();
  const isSaved = 'id' in item;

  return (
    <StackScreen
      title={t(`gear.form.${isSaved ? 'editTitle' : 'addTitle'}.${kind}`)}
      dismissal="close"
      footer={
        <ButtonRow>
          {!isSaved && (
            <Button
              label={t('gear.form.saveAndAdd')}
              variant="secondary"
              onPress={() => save(() => router.replace('/gear/add'))}
            />
          )}
          <Button label={t('common.save')} isLoading={isSaving} onPress={() => save(goBack)} />
        </ButtonRow>
      }
    >
      {!isSaved && !item.catalogId && (
        <SegmentedControl
          accessibilityLabel={t('gear.kinds')}
          choices={GEAR_KINDS.map((value) => ({ value, label: t(`gear.kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <FormTextField
        control={control}
        name="brand"
        label={t('gear.field.brand')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={control} name="model" label={t('gear.field.model')} autoCorrect={false} />
      <SectionLabel>{t('gear.form.specifications')}</SectionLabel>
      <SpecificationFields form={form} />
      <SectionLabel>{t('gear.form.ownership')}</SectionLabel>
      <OwnershipFields control={control} />
      <FormTextField control={control} name="notes" label={t('gear.field.notes')} multiline />
      {isSaved ? (
        <GearAttachments item={item} />
      ) : (
        ATTACHMENT_FIELDS.map((field) => (
          <AttachmentStrip
            key={field}
            field={field}
            picked={attachments}
            onAdd={async () => setAttachments([...attachments, ...(await pickAttachments(field))])}
            onDiscard={(attachment) => setAttachments(attachments.filter((other) => other !== attachment))}
          />
        ))
      )}
    </StackScreen>
  );
}
