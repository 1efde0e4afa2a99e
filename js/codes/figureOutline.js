// Half a human outline, from the crown down the outside and up to the crotch, as x (from the midline) and y.
// A smooth curve runs through the points. The named ones are where two regions meet.
import {curveCatmullRom, line} from 'd3-shape';

const WRIST = {x: 88, y: 253, tilt: 0.3};

/** A point of the hand, given across (towards the thumb) and along it. */
const hand = (across, along, name) => [
  WRIST.x + across * Math.cos(WRIST.tilt) + along * Math.sin(WRIST.tilt),
  WRIST.y - across * Math.sin(WRIST.tilt) + along * Math.cos(WRIST.tilt),
  name,
];

// prettier-ignore
const POINTS = [
  [0, 16, 'crown'], [15, 20.5], [24, 32, 'hairline'], [26, 46, 'temple'], [26, 50.5], [28.6, 51.5], [28.2, 59], [24.8, 64.5, 'earlobe'], [22, 74, 'jawAngle'], [14.5, 83.5, 'jaw'],
  [13.8, 87], [15, 96], [22, 102, 'neckBase'], [39, 108, 'shoulder'], [52, 113], [60, 122], [63.5, 135], [66, 151], [71, 172], [76, 187, 'outerElbow'],
  [84, 205], [90.5, 230], hand(8, 0, 'outerWrist'),
  hand(14, 6, 'thumbBase'), hand(21, 14), hand(26, 22), hand(25.5, 25), hand(22, 24.5), hand(15, 18, 'thumbWeb'), hand(13.5, 21),
  hand(14, 30, 'indexBase'), hand(15, 44.5), hand(12.4, 48), hand(9.4, 45), hand(7.4, 31, 'indexWeb'), hand(6.6, 31),
  hand(6.4, 49), hand(3.4, 52), hand(0.5, 49), hand(0.3, 32, 'middleWeb'), hand(-0.5, 32),
  hand(-2.2, 47), hand(-5.2, 49.5), hand(-7.8, 46.3), hand(-6.4, 30.5, 'ringWeb'), hand(-7.2, 30.2),
  hand(-10.4, 41), hand(-13.4, 42.6), hand(-15.2, 39.4), hand(-12.4, 24, 'littleBase'), hand(-11.2, 11), hand(-8, 0, 'innerWrist'),
  [71, 234], [60.5, 210], [55, 193, 'innerElbow'], [48.5, 174], [43.5, 154], [42, 151, 'armpit'], [41.2, 154],
  [39.5, 170, 'ribs'], [36.5, 195], [38.5, 213], [41.5, 224, 'waist'], [47, 252, 'hip'], [48, 272, 'seat'], [47.5, 296], [44, 324], [39, 350],
  [37.5, 366, 'outerKnee'], [39.5, 392], [37.5, 418], [30, 448], [28.5, 463, 'outerAnkle'], [30.5, 472],
  [36, 482, 'outerArch'], [42.5, 491, 'littleToe'], [41, 496.5], [30, 499], [17, 499], [10.5, 495, 'bigToe'], [11, 484, 'innerArch'], [11.5, 473], [13, 463, 'innerAnkle'],
  [13, 446], [9, 416], [9, 392], [11, 366, 'innerKnee'], [8.5, 344], [5, 312], [3.2, 284], [2.6, 276, 'groin'], [0, 272, 'crotch'],
];

// Each is [start, first handle, second handle, end]. A mirrored point at either end keeps the midline smooth.
function curves() {
  const mirrored = ([x, y]) => [-x, y];
  const found = [];
  let pen;
  const recorder = {
    moveTo: (x, y) => (pen = [x, y]),
    bezierCurveTo: (x1, y1, x2, y2, x, y) => found.push([pen, [x1, y1], [x2, y2], (pen = [x, y])]),
  };
  line().curve(curveCatmullRom).context(recorder)([mirrored(POINTS[1]), ...POINTS, mirrored(POINTS.at(-2))]);
  return found.slice(1, -1);
}
const CURVES = curves();

const indexOf = name => POINTS.findIndex(point => point[2] === name);

/** Pieces of SVG path data for the screen's right half (`side` 1) or its left half (-1). */
export function halfOutline(side) {
  const point = (x, y) => `${Math.round(side * x * 10) / 10},${Math.round(y * 10) / 10} `;
  const curve = points => `C${points.map(([x, y]) => point(x, y)).join('')}`;
  return {
    point,
    at: name => point(...POINTS[indexOf(name)]),
    /** Along the outline, in either direction. */
    along(from, to) {
      const [start, end] = [indexOf(from), indexOf(to)];
      const pieces =
        start < end
          ? CURVES.slice(start, end)
          : CURVES.slice(end, start)
              .map(piece => [...piece].reverse())
              .reverse();
      return pieces.map(piece => curve(piece.slice(1))).join('');
    },
  };
}
