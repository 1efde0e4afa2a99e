// The one drawing of the body, for the editor, thumbnails, History and print.
import {halfOutline} from './figureOutline';
import {sideAndPart} from './regions';

export const VIEWS = ['front', 'back'];
export const FIGURE = {left: -132, top: 0, width: 264, height: 508};
export const FIGURE_VIEW_BOX = `${FIGURE.left} ${FIGURE.top} ${FIGURE.width} ${FIGURE.height}`;

/** The user's sides, from the screen's left to its right. The front view faces the reader, as on clinical charts. */
export const SIDES = {front: ['right', 'left'], back: ['left', 'right']};

const oval = (x, y, across, down) =>
  `M${x - across},${y}a${across},${down} 0 1 0 ${2 * across},0a${across},${down} 0 1 0 ${-2 * across},0Z`;

/** The regions that come in pairs, each with its path and its touch area as [inner x, outer x, top, bottom]. */
function pairedParts(view, side) {
  const {point: p, at, along} = halfOutline(side);
  const isFront = view === 'front';
  const upperTrunk = `M${p(0, 108)}Q${p(13, 108)}${at('neckBase')}${along('neckBase', 'shoulder')}Q${p(38, 132)}${at('armpit')}${along('armpit', 'ribs')}Q${p(22, 176)}${p(0, 168)}Z`;
  const lowerTrunk = `M${p(0, 168)}Q${p(22, 176)}${at('ribs')}${along('ribs', 'waist')}Q${p(22, 230)}${p(0, 230)}Z`;
  const knee = `${along(isFront ? 'hip' : 'seat', 'outerKnee')}Q${p(24, 373)}${at('innerKnee')}${along('innerKnee', 'groin')}`;
  const seatBottom = isFront ? 270 : 282;
  const limbs = {
    UpperArm: [
      `M${at('shoulder')}${along('shoulder', 'outerElbow')}Q${p(67, 194)}${at('innerElbow')}${along('innerElbow', 'armpit')}Q${p(38, 132)}${at('shoulder')}Z`,
      [44, 88, 104, 188],
    ],
    Forearm: [
      `M${at('outerElbow')}${along('outerElbow', 'outerWrist')}L${at('innerWrist')}${along('innerWrist', 'innerElbow')}Q${p(67, 194)}${at('outerElbow')}Z`,
      [50, 104, 188, 250],
    ],
    Hand: [`M${at('outerWrist')}${along('outerWrist', 'innerWrist')}Z`, [70, 126, 250, 308]],
  };
  const legs = {
    Thigh: [
      `M${at(isFront ? 'hip' : 'seat')}${knee}Q${isFront ? p(22, 260) + at('hip') : p(24, 291) + at('seat')}Z`,
      [0, 52, seatBottom, 368],
    ],
    LowerLeg: [
      `M${at('outerKnee')}${along('outerKnee', 'outerAnkle')}Q${p(21, 466)}${at('innerAnkle')}${along('innerAnkle', 'innerKnee')}Q${p(24, 373)}${at('outerKnee')}Z`,
      [0, 48, 368, 458],
    ],
    Foot: [
      `M${at('outerAnkle')}${along('outerAnkle', 'innerAnkle')}Q${p(21, 466)}${at('outerAnkle')}Z`,
      [0, 50, 458, 508],
    ],
  };
  if (isFront) {
    const Face = [
      `M${p(0, 44)}Q${p(14, 44)}${at('temple')}${along('temple', 'jaw')}Q${p(7, 89)}${p(0, 89)}Z`,
      [0, 44, 46, 90],
    ];
    return {Face, ...limbs, Chest: [upperTrunk, [0, 44, 104, 170]], Abdomen: [lowerTrunk, [0, 44, 170, 226]], ...legs};
  }
  const Buttock = [
    `M${p(0, 230)}Q${p(22, 230)}${at('waist')}${along('waist', 'seat')}Q${p(24, 291)}${at('groin')}${along('groin', 'crotch')}Z`,
    [0, 48, 226, seatBottom],
  ];
  return {
    ...limbs,
    UpperBack: [upperTrunk, [0, 44, 104, 170]],
    LowerBack: [lowerTrunk, [0, 44, 170, 226]],
    Buttock,
    ...legs,
  };
}

/** The paths of the details. Each shows wherever its region does, so the sole is drawn under the foot, like a shoe's. */
function detailParts(view, side) {
  const {point: p, at, along} = halfOutline(side);
  const tip = (from, to, back = '') => `M${at(from)}${along(from, to)}${back}Z`;
  const knuckles = ['indexWeb', 'middleWeb', 'ringWeb', 'littleBase'].map(name => `L${at(name)}`).join('');
  const aroundPalm = `L${at('thumbWeb')}${along('thumbWeb', 'indexBase')}${knuckles}${along('littleBase', 'innerWrist')}`;
  const ofLimbs = {
    Thumb: tip('thumbBase', 'thumbWeb'),
    IndexFinger: tip('indexBase', 'indexWeb'),
    MiddleFinger: tip('indexWeb', 'middleWeb'),
    RingFinger: tip('middleWeb', 'ringWeb'),
    LittleFinger: tip('ringWeb', 'littleBase'),
    Palm: tip('outerWrist', 'thumbBase', aroundPalm),
    Toes: tip('littleToe', 'bigToe', `L${p(10.5, 488)}Q${p(25, 485)}${p(39.5, 486)}`),
    Sole: tip('littleToe', 'bigToe', `Q${p(6, 505)}${p(17, 505.5)}L${p(34, 505.5)}Q${p(49, 504)}${at('littleToe')}`),
  };
  if (view === 'back') return ofLimbs;
  return {
    ...ofLimbs,
    Forehead: tip('hairline', 'temple', `Q${p(14, 44)}${p(0, 44)}V29Q${p(13, 29)}${at('hairline')}`),
    Cheek: tip('earlobe', 'jawAngle', `Q${p(10, 74)}${p(5, 68)}Q${p(4, 60)}${p(14, 61.5)}`),
    Jaw: tip('jawAngle', 'jaw', `Q${p(7, 89)}${p(0, 89)}V79.5Q${p(12, 79)}${at('jawAngle')}`),
  };
}

function middleParts(view) {
  const [a, b] = [halfOutline(1), halfOutline(-1)];
  const cap = end => `M${b.at(end)}${b.along(end, 'crown')}${a.along('crown', end)}`;
  const chin = view === 'front' ? `Q${b.point(7, 89)}0,89Q${a.point(7, 89)}` : 'Q0,76 ';
  const neck = {
    code: 'neck',
    // Too small to aim at, so it has a tile. A tap that does land on it still means the neck.
    spot: {x: -16, y: 88, width: 32, height: 16},
    path: `M${b.at('jaw')}${chin}${a.at('jaw')}${a.along('jaw', 'neckBase')}Q13,108 0,108Q-13,108 ${b.at('neckBase')}${b.along('neckBase', 'jaw')}Z`,
  };
  if (view === 'back')
    return [
      {code: 'head', path: `${cap('jaw')}Q0,76 ${b.at('jaw')}Z`, area: {x: -44, y: 8, width: 88, height: 80}},
      neck,
    ];
  const pelvis = `M0,230Q22,230 ${a.at('waist')}${a.along('waist', 'hip')}Q22,260 ${a.at('groin')}${a.along('groin', 'crotch')}${b.along('crotch', 'groin')}Q-22,260 ${b.at('hip')}${b.along('hip', 'waist')}Q-22,230 0,230Z`;
  return [
    {
      code: 'head',
      path: `${cap('temple')}Q14,44 0,44Q-14,44 ${b.at('temple')}Z`,
      area: {x: -44, y: 2, width: 88, height: 44},
    },
    neck,
    {code: 'pelvis', path: pelvis, area: {x: -44, y: 226, width: 88, height: 44}},
  ];
}

const SADDLE = {
  code: 'saddle',
  path: 'M0,257Q17,257 17,276Q16,294 4.2,300L2.6,276Q0,269 -2.6,276L-4.2,300Q-16,294 -17,276Q-17,257 0,257Z',
  inner: true,
};

// Drawn over the regions. One that is `inner` shows only when it is lit.
const MARKS = {
  front: [
    {code: 'rightEye', path: 'M-17,55.5q6,-6.5 12,0q-6,5.5 -12,0Z'},
    {code: 'leftEye', path: 'M5,55.5q6,-6.5 12,0q-6,5.5 -12,0Z'},
    {code: 'mouthThroat', path: 'M-7.5,74.5q7.5,-3 15,0q-7.5,5 -15,0Z'},
    {code: 'bowel', path: oval(0, 208, 17, 12), inner: true},
    {code: 'bladder', path: oval(0, 246, 10, 9), inner: true},
    SADDLE,
  ],
  back: [{code: 'spine', path: 'M-4,108a4,4 0 0 1 8,0V228a4,4 0 0 1 -8,0Z'}, SADDLE],
};

/** Lines that tell the front from the back at a glance: collarbones and toes, or shoulder blades and heels. */
function contours(view, side) {
  const {point: p} = halfOutline(side);
  if (view === 'back') return `M${p(15, 126)}Q${p(13, 148)}${p(28, 152)}M${p(15, 489)}Q${p(20, 496)}${p(27, 489)}`;
  const toes = [
    [19, 491, 19.5, 499],
    [25.5, 491.5, 26.5, 499],
    [31, 491, 32.5, 498.5],
    [35.5, 490, 37.5, 497.5],
  ];
  return `M${p(8, 117)}Q${p(19, 113)}${p(31, 116)}${toes.map(([x, y, tipX, tipY]) => `M${p(x, y)}L${p(tipX, tipY)}`).join('')}`;
}

function draw(view) {
  const paired = SIDES[view].flatMap((name, index) => {
    const side = index === 0 ? -1 : 1;
    return Object.entries(pairedParts(view, side)).map(([part, [path, [inner, outer, top, bottom]]]) => ({
      code: name + part,
      path,
      area: {x: side > 0 ? inner : -outer, y: top, width: outer - inner, height: bottom - top},
    }));
  });
  const details = SIDES[view].flatMap((name, index) =>
    Object.entries(detailParts(view, index === 0 ? -1 : 1)).map(([part, path]) => ({
      code: name + part,
      path,
      inner: true,
    })),
  );
  const [a, b] = [halfOutline(1), halfOutline(-1)];
  return {
    outline: `M${a.at('crown')}${a.along('crown', 'crotch')}${b.along('crotch', 'crown')}Z`,
    contours: contours(view, 1) + contours(view, -1),
    regions: [...middleParts(view), ...paired, ...details, ...MARKS[view].map(mark => ({...mark, isMark: true}))],
  };
}

const drawn = {};

/**
 * `{outline, contours, regions}` as SVG path data within FIGURE_VIEW_BOX, in the order of painting. Each region has `code` and
 * `path`, and an `area` for touch if it is large enough to be tapped. `wholeBody` is shown on the outline.
 */
export const figureShapes = view => (drawn[view] ??= draw(view));

export const shows = (view, code) =>
  code === 'wholeBody' || figureShapes(view).regions.some(region => region.code === code);

/** The fewest views that show all of these regions. */
export function viewsFor(regions) {
  const enough = VIEWS.find(view => regions.every(code => shows(view, code)));
  return enough ? [enough] : VIEWS;
}

const MARKS_ON = {
  Face: ['Eye', 'mouthThroat'],
  Abdomen: ['bowel'],
  pelvis: ['bladder', 'saddle'],
  Buttock: ['saddle'],
  Thigh: ['saddle'],
  UpperBack: ['spine'],
  LowerBack: ['spine'],
};

/** The small parts that are drawn on top of a region. */
export function marksOn(code) {
  const [side, part] = sideAndPart(code);
  return (MARKS_ON[part] ?? []).map(mark => (mark === 'Eye' ? side + mark : mark));
}

const NEAR_MISS = 28;

/** The region whose touch area is nearest to a point of the figure, or null if none is near. */
export function regionNear(view, x, y) {
  function distance({spot, area = spot}) {
    return Math.hypot(
      Math.max(area.x - x, 0, x - area.x - area.width),
      Math.max(area.y - y, 0, y - area.y - area.height),
    );
  }
  const [nearest] = figureShapes(view)
    .regions.filter(({area, spot}) => area ?? spot)
    .sort((one, other) => distance(one) - distance(other));
  return distance(nearest) <= NEAR_MISS ? nearest.code : null;
}
