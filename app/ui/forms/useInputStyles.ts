import {createThemedStyles} from '../../styles/createThemedStyles';

/** The bordered box that text inputs and picker buttons share. */
export const useInputStyles = createThemedStyles(({colors, radius}) => ({
  box: {
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
