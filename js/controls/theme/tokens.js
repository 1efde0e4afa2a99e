const FILLS = {fill: '#1db3b3', addFill: '#ffa500', onFill: '#061414', backdrop: 'rgba(6, 20, 20, 0.6)'};

export const COLORS = {
  light: {
    ...FILLS,
    page: '#ffffff',
    board: '#f2f2f2',
    tile: '#ffffff',
    selected: '#c9ffff',
    quiet: '#c6ebeb',
    onQuiet: '#0a4747',
    quietError: '#fff1f1',
    text: '#061414',
    muted: '#515151',
    accent: '#0f5b5b',
    outline: '#147b7b',
    advice: '#714900',
    error: '#a80000',
    border: '#8c8c8c',
    rule: '#d4d4d4',
    // From few days to many, on the body map.
    shades: ['#a9e6e6', '#52c4c4', '#178c8c', '#0a4747'],
  },
  dark: {
    ...FILLS,
    page: '#0e1717',
    board: '#182626',
    tile: '#0e1717',
    selected: '#0f3a3a',
    quiet: '#1a4a4a',
    onQuiet: '#c9ffff',
    quietError: '#3d1f1f',
    text: '#f2f2f2',
    muted: '#c3c3c3',
    accent: '#5ed4d4',
    outline: '#1db3b3',
    advice: '#ffb429',
    error: '#ffadad',
    border: '#808080',
    rule: '#364646',
    shades: ['#155252', '#178c8c', '#3fc9c9', '#c9ffff'],
  },
};

export const FONTS = {regular: 'AtkinsonHyperlegibleNext-Regular', bold: 'AtkinsonHyperlegibleNext-Bold'};

/** Large type grows less than body text, or one word would not fit a line. */
export const TEXT_SIZES = {
  bar: {size: 13, maxScale: 1.1},
  small: {size: 15},
  body: {size: 17},
  pinned: {size: 17, maxScale: 1.2, bold: true},
  button: {size: 20, maxScale: 1.6, bold: true},
  title: {size: 22, maxScale: 1.5, bold: true},
  heading: {size: 28, maxScale: 1.15, bold: true},
};

export const SPACE = {s: 4, m: 8, l: 12, xl: 16};
export const RADIUS = {tile: 8, card: 10, board: 22, pill: 28};
export const SIZE = {touch: 48, control: 56, outline: 2, column: 560};
