import { type Box, getBounds } from "../layout/geometry";

/** An affine transform [a, b, c, d, e, f], as in the PDF specification. */
export type Matrix = ArrayLike<number>;

export interface Point {
    x: number;
    y: number;
}

/** Returns the transform that applies inner first and outer second. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
    return [
        outer[0] * inner[0] + outer[2] * inner[1],
        outer[1] * inner[0] + outer[3] * inner[1],
        outer[0] * inner[2] + outer[2] * inner[3],
        outer[1] * inner[2] + outer[3] * inner[3],
        outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
        outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
    ];
}

/** Returns the point (x, y) transformed by matrix. */
export function transformPoint(matrix: Matrix, x: number, y: number): Point {
    return { x: matrix[0] * x + matrix[2] * y + matrix[4], y: matrix[1] * x + matrix[3] * y + matrix[5] };
}

/** Returns the smallest box that contains all points. */
export function getPointBounds(points: readonly Point[]): Box {
    return getBounds(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

/** Returns the transform that turns counter-clockwise by degrees, where y grows downwards, and then moves by (x, y). */
export function createRotation(degrees: number, x: number, y: number): Matrix {
    const radians = (degrees * Math.PI) / 180;
    return [Math.cos(radians), -Math.sin(radians), Math.sin(radians), Math.cos(radians), x, y];
}
