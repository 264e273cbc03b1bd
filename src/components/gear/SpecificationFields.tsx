import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';

import { MOUNTS } from '@/domain/catalog/mounts';
import { listSpecificationFields, type GearFields, type GearFormValues } from '@/domain/gear/gearForm';
import { getCropFactor } from '@/domain/gear/optics';
import { formatDecimalInput } from '@/domain/input/parseTypedNumber';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { SENSOR_FORMATS, type GearSpecification, type SensorFormat } from '@/types/gear';

import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { FieldRow } from '../ui/FieldFrame';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { FormTextField } from '../ui/TextField';
import { formatSensorFormat } from './describeGear';
import { GearNumberInput, OptionalChoiceInput } from './gearFormFields';

type GearForm = UseFormReturn<GearFormValues, unknown, GearFields>;

/** A text field with suggestions, so that a body and its lenses get the same spelling. */
function MountField({ form: { control, setValue } }: { form: GearForm }) {
  const text = useWatch({ control, name: 'mount' });
  const suggestions = Object.values(MOUNTS).filter(
    (mount) => mount !== text && mount.toLowerCase().includes(text.trim().toLowerCase()),
  );
  return (
    <>
      <FormTextField control={control} name="mount" label={t('gear.field.mount')} autoCorrect={false} />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((mount) => (
            <Chip key={mount} label={mount} onPress={() => setValue('mount', mount, { shouldDirty: true })} />
          ))}
        </ChipScroller>
      )}
    </>
  );
}

/** The technical fields that fit the form's kind of gear. */
export function SpecificationFields({ form }: { form: GearForm }) {
  const { control, setValue } = form;
  const { decimalSeparator } = useServices().locale;
  const [kind, isFixedLens] = useWatch({ control, name: ['kind', 'isFixedLens'] });
  const hasField = (name: keyof GearSpecification) =>
    listSpecificationFields({ kind, isFixedLens }).includes(name);

  function updateCropFactor(sensorFormat: SensorFormat | null) {
    const cropFactor = sensorFormat && sensorFormat !== 'other' ? getCropFactor({ sensorFormat }) : null;
    setValue('cropFactor', formatDecimalInput(cropFactor, decimalSeparator));
  }

  return (
    <>
      {hasField('sensorFormat') && (
        <OptionalChoiceInput
          control={control}
          name="sensorFormat"
          label={t(kind === 'lens' ? 'gear.field.imageCircle' : 'gear.field.sensorFormat')}
          choices={SENSOR_FORMATS.map((value) => ({ value, label: formatSensorFormat(value) }))}
          onSelect={updateCropFactor}
        />
      )}
      {kind === 'body' && (
        <>
          <FieldRow>
            <GearNumberInput control={control} name="megapixels" suffix="MP" />
            <GearNumberInput control={control} name="cropFactor" suffix="×" />
          </FieldRow>
          <FieldRow>
            <GearNumberInput
              control={control}
              name="minShutterS"
              placeholder="1/4000"
              keyboardType="numbers-and-punctuation"
            />
            <GearNumberInput
              control={control}
              name="maxIso"
              keyboardType="number-pad"
              hint={t('gear.form.maxIsoHint')}
            />
          </FieldRow>
          <ListGroup>
            <Controller
              control={control}
              name="isFixedLens"
              render={({ field }) => (
                <SwitchRow
                  title={t('gear.form.fixedLens')}
                  subtitle={t('gear.form.fixedLensHint')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </ListGroup>
        </>
      )}
      {hasField('focalMinMm') && (
        <>
          <FieldRow>
            <GearNumberInput
              control={control}
              name="focalMinMm"
              suffix="mm"
              hint={t('gear.form.focalHint')}
            />
            <GearNumberInput
              control={control}
              name="focalMaxMm"
              suffix="mm"
              hint={t('gear.form.primeHint')}
            />
          </FieldRow>
          <FieldRow>
            <GearNumberInput control={control} name="maxAperture" prefix="f/" />
            <GearNumberInput control={control} name="maxApertureTele" prefix="f/" />
          </FieldRow>
          <GearNumberInput control={control} name="maxFNumber" prefix="f/" />
        </>
      )}
      {hasField('stabilised') && (
        <OptionalChoiceInput
          control={control}
          name="stabilised"
          choices={[
            { value: true, label: t('gear.form.stabilised') },
            { value: false, label: t('gear.form.notStabilised') },
          ]}
        />
      )}
      {hasField('mount') && <MountField form={form} />}
      {hasField('ndStops') && (
        <GearNumberInput
          control={control}
          name="ndStops"
          suffix={t('gear.form.stopsUnit')}
          hint={t('gear.form.ndHint')}
        />
      )}
    </>
  );
}
