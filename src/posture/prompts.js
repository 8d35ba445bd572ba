import {AREAS, AREA_STATUS, SECOND_MS} from './constants';

const MIN_PROMPT_SPACING_MS = 5000;
const MAX_COMBINE_DELAY_MS = 2000;

/**
 * Returns the areas to name in a prompt now; empty when no prompt is due.
 * `promptedAreas` lists the bad areas that an earlier prompt has named.
 */
export const getDuePromptAreas = (
  {assessment, promptedAreas, lastPromptAtMs, elapsedMs},
  {repeatSeconds},
) => {
  const overAreas = AREAS.filter((area) => assessment[area].isOverThreshold);
  const badAreas = overAreas.filter(
    (area) => assessment[area].status === AREA_STATUS.bad,
  );
  const isAnotherAreaImminent = overAreas.some(
    (area) =>
      assessment[area].status === AREA_STATUS.grace &&
      assessment[area].graceEndsAtMs - elapsedMs <= MAX_COMBINE_DELAY_MS,
  );
  const isRepeat = badAreas.every((area) => promptedAreas.includes(area));
  const spacingMs = isRepeat
    ? repeatSeconds * SECOND_MS
    : MIN_PROMPT_SPACING_MS;
  const isTooSoon =
    lastPromptAtMs !== null && elapsedMs - lastPromptAtMs < spacingMs;
  return isTooSoon || isAnotherAreaImminent ? [] : badAreas;
};
