/** The rose window mark as stroked SVG paths, centered on the origin. The app icon uses the same paths. */
export const ROSE_WINDOW_VIEW_BOX = '-102 -102 204 204';

const SECTOR_COUNT = 12;

function createCirclePath(
  centerX: number,
  centerY: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export const ROSE_WINDOW_RIM_PATH =
  createCirclePath(0, 0, 100) + createCirclePath(0, 0, 94.5);

/** The center circle and its Latin cross. */
export const ROSE_WINDOW_CENTER_PATH = `${createCirclePath(0, 0, 22)}M0 -13V13M-8.5 -4.5H8.5`;

/** One upright sector: a spoke, a pointed arch, the circle inside it and the circle between two arches. */
export const ROSE_WINDOW_SECTOR_PATH = [
  'M5.69 -21.25L15.53 -57.96C18.6 -71 10 -83.5 0 -90.5C-10 -83.5 -18.6 -71 -15.53 -57.96',
  createCirclePath(0, -66, 7.5),
  createCirclePath(22, -82.1, 5.5),
].join('');

/** The rotations, in degrees, at which the sector is drawn. */
export const ROSE_WINDOW_SECTOR_ANGLES = Array.from(
  { length: SECTOR_COUNT },
  (_, index) => (index * 360) / SECTOR_COUNT,
);
