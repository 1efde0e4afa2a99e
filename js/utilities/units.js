const MEASURE = '(?:[kdcmnpfuµμ]|mc)?(?:g|l|m|mol|eq)|i\\.?[eu]|[eu]|mio|mmhg|min|[hs%]|lbs?|°[cf]';
const COUNTED =
  'units?|tablets?|capsules?|drops?|puffs?|sprays?|einheiten|tabletten?|tbl|kapseln?|tropfen|hub|hübe|sprühstoß|sprühstöße';
// Such as "G/l" or "/nl".
const RATIO = '[a-zµμ]*/[a-zµμ]+';
const NUMBER_BEFORE_UNIT = new RegExp(`([\\d½¼¾]) +(?=(?:${MEASURE}|${COUNTED}|${RATIO})(?![a-zäöüß]))`, 'gi');

export const NO_BREAK = '\u00a0';

/** A text to show, in which no line can end between a number and its unit. It is not for storing. */
export const withUnitsAttached = text => text && text.replace(NUMBER_BEFORE_UNIT, `$1${NO_BREAK}`);
