const bothSides = (...parts) => parts.flatMap(part => [`left${part}`, `right${part}`]);

/** Places with no spot on the figure. */
export const PLACES = ['mouthThroat', 'bladder', 'bowel', 'wholeBody'];

/** Every stored code, from head to foot. Left and right are always the user's own. */
export const REGIONS = [
  'head',
  ...bothSides('Eye', 'Face'),
  'neck',
  ...bothSides('UpperArm', 'Forearm', 'Hand', 'Chest', 'Abdomen', 'UpperBack', 'LowerBack'),
  'spine',
  'pelvis',
  ...bothSides('Buttock', 'Thigh', 'LowerLeg', 'Foot'),
  ...PLACES,
];

/** Groups select regions, and are not stored. */
export const REGION_GROUPS = {
  leftArm: ['leftUpperArm', 'leftForearm', 'leftHand'],
  rightArm: ['rightUpperArm', 'rightForearm', 'rightHand'],
  leftLeg: ['leftThigh', 'leftLowerLeg', 'leftFoot'],
  rightLeg: ['rightThigh', 'rightLowerLeg', 'rightFoot'],
  trunkBand: bothSides('Chest', 'UpperBack'),
};

export const inBodyOrder = regions => REGIONS.filter(region => regions.includes(region));
export const holdsGroup = (regions, group) => REGION_GROUPS[group].every(region => regions.includes(region));

/** The codes by which regions are spoken of: a whole group goes by its own name. */
export function spokenRegions(regions) {
  const groups = Object.keys(REGION_GROUPS).filter(group => holdsGroup(regions, group));
  const spoken = inBodyOrder(regions).map(
    region => groups.find(group => REGION_GROUPS[group].includes(region)) ?? region,
  );
  return [...new Set(spoken)];
}
