import { lookUp } from "../movement";
import { add, cross, dot, RADIANS, scale, shares, WORLD, type Axes, type Vector } from "../vector";
import { hull, type Point } from "./shapes";

/** Degrees around the figure, from its front towards its right, and degrees above the floor. */
const views: Record<string, string> = {
  side: "90 7",
  front: "0 5",
  back: "180 5",
  left: "-90 7",
  quarter: "48 12",
  "left-quarter": "-48 12",
  "back-quarter": "135 12",
  raised: "68 28",
  above: "90 58",
  top: "90 88",
};

/** An ellipsoid: a centre and three half-axes. */
export interface Blob {
  centre: Vector;
  axes: Axes;
}

export const ball = (centre: Vector, radius: number): Blob => ({
  centre,
  axes: [scale(WORLD[0], radius), scale(WORLD[1], radius), scale(WORLD[2], radius)],
});

/** Looks without perspective, so that every ellipsoid shows as an exact ellipse. */
export class Camera {
  readonly toward: Vector;
  readonly right: Vector;
  readonly up: Vector;
  /** Pixels to the centimetre, which decides how finely curves are drawn. */
  detail = 3;

  constructor(view: string) {
    const angles = /^-?\d+ -?\d+$/.test(view)
      ? view
      : lookUp(views, view, 'view (or give degrees, as in "60 20")');
    const [around = 0, above = 0] = angles.split(" ").map((degrees) => Number(degrees) * RADIANS);
    this.toward = [Math.cos(around) * Math.cos(above), Math.sin(above), Math.sin(around) * Math.cos(above)];
    this.right = [Math.sin(around), 0, -Math.cos(around)];
    this.up = cross(this.toward, this.right);
  }

  project = (place: Vector): Point => [dot(place, this.right), -dot(place, this.up)];

  nearness = (place: Vector) => dot(place, this.toward);

  ellipse({ centre, axes }: Blob): Point[] {
    let [xx, xy, yy] = [1e-6, 0, 1e-6];
    for (const [x, y] of axes.map(this.project)) [xx, xy, yy] = [xx + x * x, xy + x * y, yy + y * y];
    const width = Math.sqrt(xx);
    const shear = xy / width;
    const height = Math.sqrt(Math.max(0, yy - shear * shear));
    const [x, y] = this.project(centre);
    const corners = Math.max(8, Math.round(4.6 * Math.sqrt(Math.sqrt(Math.max(xx, yy)) * this.detail)));
    const points: Point[] = [];
    for (let corner = 0; corner < corners; corner++) {
      const angle = (corner / corners) * 2 * Math.PI;
      const cos = Math.cos(angle);
      points.push([x + width * cos, y + shear * cos + height * Math.sin(angle)]);
    }
    return points;
  }

  /** The outline of a row of ellipsoids, each wrapped together with the next. */
  chain(blobs: Blob[]): Point[][] {
    const ellipses = blobs.map((blob) => this.ellipse(blob));
    return ellipses.length === 1
      ? ellipses
      : ellipses.slice(1).map((next, index) => hull([...ellipses[index]!, ...next]));
  }
}

/** Adds ellipsoids along a curve through the given ones, which rounds off the outline. */
export function smooth(blobs: Blob[]): Blob[] {
  const at = (index: number) => blobs[Math.min(blobs.length - 1, Math.max(0, index))]!;
  const inner = blobs.slice(1).flatMap((_, index) =>
    shares(3)
      .slice(1)
      .map((t): Blob => {
        const weights = [
          -t * (1 - t) ** 2,
          2 - 5 * t * t + 3 * t ** 3,
          t + 4 * t * t - 3 * t ** 3,
          t * t * (t - 1),
        ];
        const blend = (part: (blob: Blob) => Vector) =>
          weights.reduce<Vector>(
            (sum, weight, step) => add(sum, part(at(index + step - 1)), weight / 2),
            [0, 0, 0],
          );
        const axis = (which: 0 | 1 | 2) => blend(({ axes }) => axes[which]);
        return { centre: blend(({ centre }) => centre), axes: [axis(0), axis(1), axis(2)] };
      }),
  );
  return [at(0), ...inner];
}
