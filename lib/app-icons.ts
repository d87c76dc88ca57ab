// The app's mark: a page in three slices, the middle one pulled out.
import icons from '~/assets/icons/icons.json';

export interface IconColours {
  /** "none" leaves the ground clear. */
  ground: string;
  page: string;
  part: string;
}

export interface AppIconStyle extends IconColours {
  name: string;
}

/** The first is the one that the app is installed with. */
export const APP_ICONS = icons as [AppIconStyle, ...AppIconStyle[]];

export function appIconNamed(name: string): AppIconStyle {
  return APP_ICONS.find((icon) => icon.name === name) ?? APP_ICONS[0];
}

function textLine(x: number, y: number, length: number, radius: number): string {
  const cap = `a${radius} ${radius} 0 0 1 0`;
  return `M${x} ${y}h${length}${cap} ${2 * radius}h${-length}${cap} ${-2 * radius}Z`;
}

// On a grid of 100. Text and picture are holes, so the mark also works in one colour.
const HEAD = `M24 14H57L70 27v6a2 2 0 0 1-2 2H20a2 2 0 0 1-2-2V20a6 6 0 0 1 6-6Z${textLine(28, 22.5, 20, 2.75)}`;
const PICTURE = 'M39 56l9.5-11.5 7 8 4.5-4.5 8 8ZM72.5 44a3 3 0 0 1 0 6 3 3 0 0 1 0-6Z';
const PART = `M33 39H81a2 2 0 0 1 2 2V59a2 2 0 0 1-2 2H33a2 2 0 0 1-2-2V41a2 2 0 0 1 2-2Z${PICTURE}`;
const FOOT_TEXT = textLine(27, 70, 34, 1.75) + textLine(27, 77, 21, 1.75);
const FOOT = `M20 65H68a2 2 0 0 1 2 2V80a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6V67a2 2 0 0 1 2-2Z${FOOT_TEXT}`;

/** The mark as a square SVG document. `corner` is the ground's radius, in hundredths of its side. */
export function drawAppIcon({ ground, page, part }: IconColours, { scale = 0.82, corner = 22 } = {}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-49 -50)" fill-rule="evenodd">
      <path d="${HEAD}${FOOT}" fill="${page}"/>
      <path d="${PART}" fill="${part}"/>
    </g>
  </svg>`;
}
