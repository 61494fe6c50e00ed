import { colors } from '@/constants/theme';

const { amber, blue, gray, green, purple, rose, teal, white } = colors;

const fillPath = (fill, d) => ({ fill, d });
const strokePath = (stroke, strokeWidth, d) => ({ fill: 'none', stroke, strokeWidth, d });
const fillCircle = (fill, x, y, r) =>
  fillPath(fill, `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`);
const fillHeart = (fill, x, y) =>
  fillPath(fill, `M${x} ${y}c-13-9-18-15-18-22a10 10 0 0 1 18-5 10 10 0 0 1 18 5c0 7-5 13-18 22z`);

/** The tone and the SVG paths of each cover, drawn in a 100 by 100 box. */
export const COVER_ART = {
  policy: {
    tone: 'blue',
    paths: [
      strokePath(blue[300], 10, 'M21 42v36M40 42v36M60 42v36M79 42v36'),
      fillPath(blue[700], 'M50 6l46 26v9H4v-9zM9 78h82v8H9z'),
      fillPath(blue[500], 'M2 86h96v9H2z'),
      fillCircle(amber[200], 50, 26, 7),
    ],
  },
  care: {
    tone: 'purple',
    paths: [
      fillPath(purple[400], 'M70 14h12v26H70z'),
      fillPath(purple[200], 'M15 46l35-30 35 30v46H15z'),
      strokePath(purple[700], 9, 'M7 50l43-38 43 38'),
      fillHeart(rose[500], 50, 78),
      fillCircle(green[300], 12, 84, 11),
      fillCircle(green[500], 90, 86, 9),
    ],
  },
  caregiving: {
    tone: 'rose',
    paths: [
      fillHeart(rose[500], 50, 34),
      fillCircle(purple[600], 27, 44, 13),
      fillPath(purple[600], 'M4 95V83a23 23 0 0 1 46 0v12z'),
      fillCircle(rose[400], 73, 51, 12),
      fillCircle(rose[400], 82, 39, 6),
      fillPath(rose[400], 'M52 95v-8a21 21 0 0 1 42 0v8z'),
      strokePath(purple[800], 8, 'M30 76q14 12 34 6'),
    ],
  },
  health: {
    tone: 'green',
    paths: [
      fillPath(
        green[500],
        'M50 92C16 69 4 53 4 35a25 25 0 0 1 46-13 25 25 0 0 1 46 13c0 18-12 34-46 57z',
      ),
      strokePath(white, 6, 'M17 50h17l8-16 13 32 8-16h20'),
    ],
  },
  food: {
    tone: 'amber',
    paths: [
      strokePath(amber[500], 4, 'M34 22q-6-7 0-14M50 18q-6-7 0-14M66 22q-6-7 0-14'),
      fillPath(amber[200], 'M14 56a36 28 0 0 1 72 0z'),
      fillCircle(green[500], 42, 41, 4),
      fillCircle(rose[400], 56, 38, 4),
      fillCircle(green[500], 64, 47, 3),
      fillPath(amber[700], 'M5 54h90c0 18-11 29-27 34v7H32v-7C16 83 5 72 5 54z'),
      strokePath(amber[200], 3, 'M20 67h60'),
    ],
  },
  finance: {
    tone: 'teal',
    paths: [
      fillCircle(amber[300], 38, 28, 19),
      fillCircle(amber[500], 65, 33, 14),
      strokePath(amber[800], 2.5, 'M29 19l4 13 5-13 5 13 4-13M27 25h22'),
      fillPath(teal[700], 'M16 38h66q10 0 10 10v36q0 10-10 10H16Q6 94 6 84V48q0-10 10-10z'),
      fillPath(teal[300], 'M97 54v24H72a12 12 0 0 1 0-24z'),
      fillCircle(teal[800], 73, 66, 4),
    ],
  },
  life: {
    tone: 'green',
    paths: [
      fillCircle(amber[300], 82, 16, 12),
      strokePath(green[700], 4, 'M48 64V34'),
      fillPath(green[500], 'M48 42C26 44 15 30 15 12c22 0 34 10 33 30z'),
      fillPath(green[700], 'M48 54c-1-16 10-25 30-24 0 16-11 26-30 24z'),
      fillPath(amber[700], 'M26 70h44l-6 26H32z'),
      strokePath(amber[500], 10, 'M26 66h44'),
    ],
  },
  culture: {
    tone: 'blue',
    paths: [
      fillPath(amber[200], 'M20 46h60v40H20z'),
      strokePath(amber[700], 2, 'M35 50v36M50 50v36M65 50v36M20 62h60M20 74h60'),
      strokePath(rose[700], 7, 'M20 48v36M80 48v36'),
      fillPath(gray[700], 'M-2 34q22 2 28-20 24 6 48 0 6 22 28 20-6 17-26 17H24Q4 51-2 34z'),
      fillPath(gray[400], 'M8 86h84v9H8z'),
    ],
  },
  arts: {
    tone: 'purple',
    paths: [
      fillPath(
        amber[200],
        'M48 8C22 8 3 27 3 51s19 42 42 42c16 0 6-18 17-23 9-4 31 3 31-21C93 26 73 8 48 8z',
      ),
      fillCircle(rose[500], 24, 42, 8),
      fillCircle(blue[500], 43, 26, 8),
      fillCircle(green[500], 66, 30, 8),
      fillCircle(purple[600], 28, 67, 8),
      strokePath(purple[700], 6, 'M96 94L68 60'),
      fillPath(rose[400], 'M54 44c12 1 20 6 19 14-7 9-19 3-19-14z'),
    ],
  },
  case: {
    tone: 'teal',
    paths: [
      fillPath(
        teal[300],
        'M52 42h34q12 0 12 12v18q0 12-12 12v13L71 84H52q-12 0-12-12V54q0-12 12-12z',
      ),
      fillPath(teal[700], 'M16 8h46q14 0 14 14v26q0 14-14 14H36L16 78V62Q2 62 2 48V22Q2 8 16 8z'),
      fillHeart(white, 39, 51),
    ],
  },
  event: {
    tone: 'rose',
    paths: [
      strokePath(amber[500], 6, 'M50 32C20 32 22 2 38 11q9 6 12 21 3-15 12-21c16-9 18 21-12 21'),
      fillPath(rose[400], 'M14 50h72v37q0 8-8 8H22q-8 0-8-8z'),
      fillPath(rose[500], 'M13 32h74q6 0 6 6v15H7V38q0-6 6-6z'),
      fillPath(amber[200], 'M43 32h14v63H43z'),
    ],
  },
};
