/** A point on the picture, in centimetres, with y running down. */
export type Point = readonly [number, number];

export type Shape =
  | { polygons: Point[][]; fill: string; edge?: string; opacity?: number }
  | { line: Point[]; stroke: string; width: number; opacity?: number };

export const gap = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);

const turn = (a: Point, b: Point, c: Point) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

/** The outline that a rubber band would make around the points. */
export function hull(points: Point[]): Point[] {
  const half = (ordered: Point[]) => {
    const chain: Point[] = [];
    for (const point of ordered) {
      while (chain.length > 1 && turn(chain.at(-2)!, chain.at(-1)!, point) <= 0) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const sorted = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...half(sorted), ...half(sorted.reverse())];
}

export const isInsideHull = (point: Point, outline: Point[]) =>
  outline.length > 2 &&
  outline.every((corner, index) => turn(corner, outline[(index + 1) % outline.length]!, point) >= 0);

export const circle = ([x, y]: Point, radius: number): Point[] =>
  Array.from({ length: 40 }, (_, index) => [
    x + radius * Math.cos((index * Math.PI) / 20),
    y + radius * Math.sin((index * Math.PI) / 20),
  ]);

const round = (value: number) => Math.round(value * 100) / 100;
const path = (points: Point[]) => `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join(" ")}`;

export function shapeToSvg(shape: Shape, edgeWidth: number): string {
  const opacity = shape.opacity === undefined ? "" : ` opacity="${round(shape.opacity)}"`;
  if ("line" in shape) {
    return `<path d="${path(shape.line)}" fill="none" stroke="${shape.stroke}" stroke-width="${round(shape.width)}"${opacity}/>`;
  }
  const outlines = shape.polygons
    .filter((polygon) => polygon.length > 1)
    .map((polygon) => `${path(polygon)}Z`);
  // The fill goes over the stroke, so only the outer edge of overlapping outlines shows.
  const edge = shape.edge
    ? ` stroke="${shape.edge}" stroke-width="${round(edgeWidth)}" paint-order="stroke"`
    : "";
  return `<path d="${outlines.join("")}" fill="${shape.fill}"${edge}${opacity}/>`;
}
