/** Returns a generated icon for `target`, in a style that no built-in tile has. */
export function createAppIconUri(target: string): string {
  const seed = [...target].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973,
    7,
  );
  const getColor = (offset: number, lightness: number): string =>
    `hsl(${(seed + offset) % 360},78%,${lightness}%)`;
  const shapes = [
    '<circle cx="48" cy="48" r="28"/>',
    '<path d="M48 18 78 72H18Z"/>',
    '<rect x="23" y="23" width="50" height="50" rx="10"/>',
    '<path d="M48 16 80 48 48 80 16 48Z"/>',
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <rect width="96" height="96" fill="${getColor(0, 92)}"/>
    <g fill="${getColor(0, 50)}">${shapes[seed % shapes.length]}</g>
    <circle cx="48" cy="52" r="10" fill="${getColor(50, 80)}"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
