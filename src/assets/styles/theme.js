import {createTheme} from '@rneui/themed';
import {colors, radii} from './variables';

const theme = createTheme({
  lightColors: {primary: colors.brand, disabled: colors.divider},
  components: {
    Button: {
      radius: radii.button,
      disabledTitleStyle: {color: colors.textMuted},
    },
  },
});

export default theme;
