/** Designs draw on a square of this side, in SVG user units. */
export const CANVAS_SIZE = 600;
export const CENTER = CANVAS_SIZE / 2;

export type Point = [x: number, y: number];
type Attributes = Record<string, string | number>;

/** Attribute values are not escaped, so they must never come from a user. */
export function createElement(
  name: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${value}"`,
  );
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

export function drawGroup(attributes: Attributes, children: string[]): string {
  return createElement('g', attributes, children);
}

export function drawRepeated(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawRect(
  [x, y]: Point,
  [width, height]: Point,
  fill: string,
  cornerRadius = 0,
): string {
  return createElement('rect', { x, y, width, height, fill, rx: cornerRadius });
}

export function drawBackground(fill: string): string {
  return drawRect([0, 0], [CANVAS_SIZE, CANVAS_SIZE], fill);
}

export function drawCircle(
  [cx, cy]: Point,
  radius: number,
  fill: string,
): string {
  return createElement('circle', { cx, cy, r: radius, fill });
}

export function drawPolygon(points: Point[], fill: string): string {
  return createElement('polygon', { points: points.join(' '), fill });
}

export function fillPath(pathData: string, fill: string): string {
  return createElement('path', { d: pathData, fill });
}

export function strokePath(
  pathData: string,
  stroke: string,
  width: number,
): string {
  return createElement('path', {
    d: pathData,
    fill: 'none',
    stroke,
    'stroke-width': width,
  });
}

/** Defines the paint `url(#id)`, which runs through `colors` from a shape's top to its bottom. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map((color, index) =>
    createElement('stop', {
      offset: index / (colors.length - 1),
      'stop-color': color,
    }),
  );
  return createElement('linearGradient', { id, x2: 0, y2: 1 }, stops);
}

export function drawClipped(
  id: string,
  shape: string,
  children: string[],
): string {
  return (
    createElement('clipPath', { id }, [shape]) +
    drawGroup({ 'clip-path': `url(#${id})` }, children)
  );
}

/** Rotates `children` about the centre of the canvas. */
export function drawRotated(angleDeg: number, children: string[]): string {
  return drawGroup(
    { transform: `rotate(${angleDeg} ${CENTER} ${CENTER})` },
    children,
  );
}

/** Moves the origin of `children` to `origin` and rotates them about it. */
export function drawTransformed(
  origin: Point,
  angleDeg: number,
  children: string[],
): string {
  return drawGroup(
    { transform: `translate(${origin}) rotate(${angleDeg})` },
    children,
  );
}

export function offsetPoint(
  [x, y]: Point,
  distance: number,
  angleDeg: number,
): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [x + distance * Math.cos(angleRad), y + distance * Math.sin(angleRad)];
}
