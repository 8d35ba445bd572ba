import {colors, fontSizes} from '../variables';

export default {
  headline: {
    color: colors.text,
    fontSize: fontSizes.headline,
    fontWeight: '700',
  },
  title: {color: colors.text, fontSize: fontSizes.title, fontWeight: '700'},
  subtitle: {
    color: colors.text,
    fontSize: fontSizes.subtitle,
    fontWeight: '700',
  },
  body: {color: colors.text, fontSize: fontSizes.body, lineHeight: 22},
  caption: {
    color: colors.textMuted,
    fontSize: fontSizes.caption,
    lineHeight: 20,
  },
  display: {
    color: colors.text,
    fontSize: fontSizes.display,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  displaySmall: {
    color: colors.text,
    fontSize: fontSizes.displaySmall,
    fontWeight: '700',
  },
  strong: {fontWeight: '700'},
  link: {color: colors.brand, fontWeight: '600'},
  muted: {color: colors.textMuted},
  onBrand: {color: colors.onBrand},
  centeredText: {textAlign: 'center'},
};
