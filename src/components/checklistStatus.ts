import type { ChecklistStatus } from './Checklist';

/** The status of the step at `index`, in a checklist whose steps run in order. */
export function getStepStatus(
  index: number,
  activeIndex: number,
  hasFailed = false,
): ChecklistStatus {
  if (index === activeIndex) return hasFailed ? 'failed' : 'active';
  return index < activeIndex ? 'done' : 'pending';
}
