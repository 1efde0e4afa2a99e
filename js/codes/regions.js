const SIDE_NAMES = ['left', 'right'];
const onSide = (side, parts) => parts.map(part => side + part);
const bothSides = (...parts) => parts.flatMap(part => SIDE_NAMES.map(side => side + part));
const forEachSide = partsByName =>
  Object.fromEntries(
    Object.entries(partsByName).flatMap(([name, parts]) => SIDE_NAMES.map(side => [side + name, onSide(side, parts)])),
  );

/** 'leftHand' is `['left', 'Hand']`, and 'neck' is `['', 'neck']`. */
export const sideAndPart = code => /^(left|right|)(.*)/.exec(code).slice(1);

const FINGERS = ['Thumb', 'IndexFinger', 'MiddleFinger', 'RingFinger', 'LittleFinger'];
const ARM = ['UpperArm', 'Forearm', 'Hand'];
const LEG = ['Thigh', 'LowerLeg', 'Foot'];
const TRUNK = ['Chest', 'Abdomen', 'UpperBack', 'LowerBack'];
const BELOW_NECK = [...ARM, ...TRUNK, 'Buttock', ...LEG];
const WAIST_DOWN = ['pelvis', ...bothSides('Buttock', ...LEG)];

/** By region, its finer parts. A detail is stored in place of its region, and counts under it. */
export const DETAILS = forEachSide({
  Hand: [...FINGERS, 'Palm'],
  Foot: ['Toes', 'Sole'],
  Face: ['Forehead', 'Cheek', 'Jaw'],
});

/** Places with no spot of their own to tap on the figure. */
const PLACES = ['mouthThroat', 'saddle', 'bladder', 'bowel', 'wholeBody'];

/** Every stored code, from head to foot. Left and right are always the user's own. */
export const REGIONS = [
  'head',
  ...bothSides('Eye', 'Face'),
  'neck',
  ...bothSides(...ARM, ...TRUNK),
  'spine',
  ...WAIST_DOWN,
  ...PLACES,
].flatMap(region => [region, ...(DETAILS[region] ?? [])]);

/** Groups select regions, and are not stored. */
export const REGION_GROUPS = {
  ...forEachSide({Arm: ARM, Leg: LEG, Side: ['Face', ...BELOW_NECK]}),
  trunkBand: bothSides('Chest', 'UpperBack'),
  bothHands: bothSides('Hand'),
  bothFeet: bothSides('Foot'),
  bothLegs: bothSides(...LEG),
  waistDown: WAIST_DOWN,
  chestDown: [...bothSides(...TRUNK), ...WAIST_DOWN],
};

/** Every set of places that has a name: the groups, and some that are only spoken of. */
export const NAMED_GROUPS = {
  ...REGION_GROUPS,
  ...forEachSide({Fingers: FINGERS, Trunk: TRUNK, BelowNeck: BELOW_NECK}),
  bothEyes: bothSides('Eye'),
  face: bothSides('Face'),
  forehead: bothSides('Forehead'),
  bothCheeks: bothSides('Cheek'),
  jaw: bothSides('Jaw'),
  bothArms: bothSides(...ARM),
  bothUpperArms: bothSides('UpperArm'),
  bothForearms: bothSides('Forearm'),
  allFingers: bothSides(...FINGERS),
  bothPalms: bothSides('Palm'),
  trunk: bothSides(...TRUNK),
  chest: bothSides('Chest'),
  abdomen: bothSides('Abdomen'),
  back: bothSides('UpperBack', 'LowerBack'),
  upperBack: bothSides('UpperBack'),
  lowerBack: bothSides('LowerBack'),
  buttocks: bothSides('Buttock'),
  bothThighs: bothSides('Thigh'),
  kneesDown: bothSides('LowerLeg', 'Foot'),
  bothLowerLegs: bothSides('LowerLeg'),
  allToes: bothSides('Toes'),
  bothSoles: bothSides('Sole'),
};

const REGION_OF_DETAIL = Object.fromEntries(
  Object.entries(DETAILS).flatMap(([region, details]) => details.map(detail => [detail, region])),
);

export const isDetail = code => code in REGION_OF_DETAIL;
/** The region under which a stored code counts. */
export const regionOf = code => REGION_OF_DETAIL[code] ?? code;
export const inBodyOrder = regions => REGIONS.filter(region => regions.includes(region));

/** Whether a region, a detail or all of a group is among `regions`. */
export const holds = (regions, code) => (NAMED_GROUPS[code] ?? [code]).every(region => regions.includes(region));

/** `regions` after a tap on a region, a detail or a group. A region and its details take each other's place. */
export function toggledPlace(regions, code) {
  const tapped = REGION_GROUPS[code] ?? [code];
  if (holds(regions, code)) return regions.filter(region => !tapped.includes(region));
  const replaced = tapped.flatMap(one => DETAILS[one] ?? regionOf(one));
  return inBodyOrder([...regions.filter(region => !replaced.includes(region)), ...tapped]);
}

const DETAILS_A_REGION = 6;

/** How much of the body these places take in, as a whole number that serves only to compare two maps. */
export const extentOf = regions =>
  (regions.includes('wholeBody') ? REGIONS : regions).reduce(
    (extent, code) => extent + (isDetail(code) ? 1 : DETAILS_A_REGION),
    0,
  );

const SMALLEST_FIRST = Object.keys(NAMED_GROUPS).sort(
  (one, other) => NAMED_GROUPS[one].length - NAMED_GROUPS[other].length,
);

/** The few codes by which regions are spoken of: each time, the group that names most of what is left. */
export function spokenRegions(regions) {
  if (regions.length < 2) return regions;
  const groups = SMALLEST_FIRST.filter(group => holds(regions, group));
  const names = new Map();
  const unnamedIn = group => NAMED_GROUPS[group].filter(region => !names.has(region));
  const namesMore = (best, group) => (unnamedIn(group).length > (best ? unnamedIn(best).length : 1) ? group : best);
  for (let group = groups.reduce(namesMore, null); group; group = groups.reduce(namesMore, null)) {
    for (const region of unnamedIn(group)) names.set(region, group);
  }
  return [...new Set(inBodyOrder(regions).map(region => names.get(region) ?? region))];
}
