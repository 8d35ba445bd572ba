import {PRESSED_OPACITY, colors, radii, spacing} from '../variables';

const row = {flexDirection: 'row', alignItems: 'center'};

export default {
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  stack: {gap: spacing.sm},
  row: {...row, gap: spacing.sm},
  // A label and a value side by side, stacked when the text is too large.
  splitRow: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  page: {
    flexGrow: 1,
    padding: spacing.md,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
  panel: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pressed: {opacity: PRESSED_OPACITY},
};
