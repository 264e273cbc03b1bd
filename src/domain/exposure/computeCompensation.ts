import { t } from '@/i18n';
import type { Message } from '@/i18n/types';
import type { AssistantInputs } from '@/types/assistant';

import { includesSky } from './daylight';
import { formatCompensation } from './formatExposure';
import { isMoonShot } from './lightTable';
import { roundToThirdStop } from './scales';
import type { Explained } from './types';

const MID_GREY_REFLECTANCE_PCT = 18;
const BACKLIGHT_EV = 1;
const STYLE_OFFSETS_EV = { bright: 2 / 3, moody: -2 / 3 };

interface CompensationTerm {
  cause: 'photoBias' | 'lightSubject' | 'darkSubject' | 'backlight' | 'bright' | 'moody' | 'highlights';
  value: number;
}

interface Compensation {
  /** The value for the camera's compensation dial. */
  expComp: Explained<number>;
  /** How much brighter than the scene's EV100 the three exposure values aim. */
  exposureShiftEv: number;
}

/** Backlight that a histogram shows counts only where the subject is not itself the sky. */
export function isSubjectBacklit(inputs: AssistantInputs): boolean {
  if (inputs.expert?.lightDir) return inputs.expert.lightDir === 'back';
  const isSkySubject = includesSky(inputs.subject) || inputs.subject === 'nightSky' || isMoonShot(inputs);
  return inputs.scene?.isBacklit === true && !isSkySubject;
}

function getMeterCorrection(reflectancePct: number | undefined, photoBiasEv: number): CompensationTerm {
  if (reflectancePct === undefined) return { cause: 'photoBias', value: roundToThirdStop(photoBiasEv) };
  const value = roundToThirdStop(Math.log2(reflectancePct / MID_GREY_REFLECTANCE_PCT));
  return { cause: value > 0 ? 'lightSubject' : 'darkSubject', value };
}

function getCreativeOffsets(inputs: AssistantInputs): CompensationTerm[] {
  const terms: CompensationTerm[] = [];
  if (isSubjectBacklit(inputs)) terms.push({ cause: 'backlight', value: BACKLIGHT_EV });
  if (inputs.style !== 'neutral') terms.push({ cause: inputs.style, value: STYLE_OFFSETS_EV[inputs.style] });
  if (inputs.highlightShiftEv)
    terms.push({ cause: 'highlights', value: roundToThirdStop(inputs.highlightShiftEv) });
  return terms;
}

function explainCompensation(inputs: AssistantInputs, terms: CompensationTerm[]): Message {
  const [firstTerm, secondTerm] = terms;
  if (!firstTerm) {
    const isManualExposure = inputs.subject === 'nightSky' || isMoonShot(inputs);
    return { key: `exposure.reason.expComp.${isManualExposure ? 'manualExposure' : 'none'}` };
  }
  if (!secondTerm) return { key: `exposure.reason.expComp.${firstTerm.cause}` };
  const termTexts = terms.map(
    ({ cause, value }) => `${t(`exposure.compensationCause.${cause}`)} ${formatCompensation(value)}`,
  );
  return { key: 'exposure.reason.expComp.combined', params: { terms: termTexts.join(', ') } };
}

export function computeCompensation(inputs: AssistantInputs): Compensation {
  const isMeasured = inputs.measuredEv100 !== undefined;
  const photoBiasEv = isMeasured ? (inputs.measuredExpComp ?? 0) : 0;
  const meterCorrection = getMeterCorrection(inputs.expert?.reflectancePct, photoBiasEv);
  const creativeOffsets = getCreativeOffsets(inputs);
  const creativeOffsetEv = creativeOffsets.reduce((sum, { value }) => sum + value, 0);
  // A table EV is incident light, which reflectance does not change. A photo's EV is a reflected
  // reading with the photo's bias applied, so only the difference from that bias moves the exposure.
  const meterShiftEv = isMeasured ? meterCorrection.value - roundToThirdStop(photoBiasEv) : 0;
  const terms = [meterCorrection, ...creativeOffsets].filter(({ value }) => value !== 0);
  return {
    expComp: {
      value: roundToThirdStop(meterCorrection.value + creativeOffsetEv),
      reason: explainCompensation(inputs, terms),
    },
    exposureShiftEv: meterShiftEv + creativeOffsetEv,
  };
}
