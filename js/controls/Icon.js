import {Glyph} from '../../src/components/Glyph';
import {useTheme} from './theme/theme';

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({name, size = 24, tone = 'accent', style}) {
  const {colors} = useTheme();
  return (
    <Glyph aria-hidden name={name} size={size} color={colors[tone]} style={[{width: size, lineHeight: size}, style]} />
  );
}
