/** "1 minute", "2 minutes". `noun` must have a regular plural. */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatPercent = (percent) => `${percent}%`;
