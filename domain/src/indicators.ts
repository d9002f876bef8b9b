import { clamp } from 'es-toolkit';
import type { Indicator } from './entities';

const MAX_ATTAINMENT = 200;

function calculateRawAttainment(latestValue: number, target: number, isHigherBetter: boolean): number {
  const improvement = isHigherBetter ? latestValue - target : target - latestValue;
  if (target === 0) return improvement >= 0 ? 100 : 0;
  if (target < 0) return 100 + (improvement * 100) / -target;
  if (isHigherBetter) return (latestValue * 100) / target;
  return latestValue <= 0 ? MAX_ATTAINMENT : (target * 100) / latestValue;
}

export function evaluateIndicator({
  latest_value: latestValue,
  target,
  higher_is_better: isHigherBetter,
}: Pick<Indicator, 'latest_value' | 'target' | 'higher_is_better'>): Pick<
  Indicator,
  'attainment' | 'is_target_met'
> {
  if (latestValue === null) return { attainment: null, is_target_met: null };
  const isTargetMet = isHigherBetter ? latestValue >= target : latestValue <= target;
  const attainment = Math.round(calculateRawAttainment(latestValue, target, isHigherBetter));
  return { attainment: clamp(attainment, 0, isTargetMet ? MAX_ATTAINMENT : 99), is_target_met: isTargetMet };
}
