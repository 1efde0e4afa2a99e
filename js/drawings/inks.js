/** A drawing's shapes and labels in the colours of `inks`. */
export function inked({shapes, labels}, inks) {
  const coloured = ({fill, stroke, ...rest}) => ({...rest, fill: inks[fill] ?? 'none', stroke: inks[stroke]});
  return {shapes: shapes.filter(({d}) => d).map(coloured), labels: labels.map(coloured)};
}

/** Paper is white in any theme. */
export const PAPER_INKS = {
  ground: '#fff',
  text: '#000',
  muted: '#3c3c3c',
  rule: '#bdbdbd',
  data: '#0a4747',
  faintData: '#4f8f8f',
  mark: '#8a4b00',
  onMiddleShade: '#000',
};

export const screenInks = ({colors, dark}) => ({
  ground: colors.tile,
  text: colors.text,
  muted: colors.muted,
  rule: colors.rule,
  data: colors.shades[3],
  faintData: colors.outline,
  mark: colors.advice,
  onMiddleShade: dark ? colors.tile : colors.text,
});
