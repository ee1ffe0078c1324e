import { GOLD, LITURGICAL_GRADIENTS } from '../../libs/styles/colors';
import {
  ROSE_WINDOW_CENTER_PATH,
  ROSE_WINDOW_RIM_PATH,
  ROSE_WINDOW_SECTOR_ANGLES,
  ROSE_WINDOW_SECTOR_PATH,
  ROSE_WINDOW_VIEW_BOX,
} from '../../libs/styles/roseWindowGeometry';

export interface IconLayout {
  backgroundShape: 'square' | 'circle' | 'none';
  /** The rose window's diameter as a fraction of the image width. 0 omits it. */
  markScale: number;
}

/** In view box units. Wider than in the app, so that the lines stay visible at launcher size. */
const STROKE_WIDTH = 2.6;
const CENTER_STROKE_WIDTH = 3.8;

const BACKGROUND_ELEMENTS = {
  square: '<rect width="100" height="100" fill="url(#gradient)"/>',
  circle: '<circle cx="50" cy="50" r="50" fill="url(#gradient)"/>',
  none: '',
};

function createMarkSvg(markScale: number): string {
  const size = 100 * markScale;
  const offset = (100 - size) / 2;
  const sectors = ROSE_WINDOW_SECTOR_ANGLES.map(
    angle =>
      `<path d="${ROSE_WINDOW_SECTOR_PATH}" transform="rotate(${angle})"/>`,
  );
  return `
    <svg x="${offset}" y="${offset}" width="${size}" height="${size}" viewBox="${ROSE_WINDOW_VIEW_BOX}"
      fill="none" stroke="${GOLD}" stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${ROSE_WINDOW_RIM_PATH}"/>
      <path d="${ROSE_WINDOW_CENTER_PATH}" stroke-width="${CENTER_STROKE_WIDTH}"/>
      ${sectors.join('')}
    </svg>`;
}

/** Returns a square SVG element that fills the viewport. */
export function createIconSvg({
  backgroundShape,
  markScale,
}: IconLayout): string {
  return `
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      <linearGradient id="gradient" x2="1" y2="1">
        <stop offset="0" stop-color="${LITURGICAL_GRADIENTS.green.start}"/>
        <stop offset="1" stop-color="${LITURGICAL_GRADIENTS.green.end}"/>
      </linearGradient>
      ${BACKGROUND_ELEMENTS[backgroundShape]}
      ${createMarkSvg(markScale)}
    </svg>`;
}
