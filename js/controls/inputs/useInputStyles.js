import {makeStyles} from '../theme/theme';

export const useInputStyles = makeStyles(({colors, font, radius, scale, size, space}) => ({
  box: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  text: {...font('body'), color: colors.text},
  lines: {minHeight: 104 * scale, textAlignVertical: 'top'},
  invalid: {borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}`},
  part: {flexGrow: 1, flexShrink: 1, flexBasis: 150 * scale},
}));
