/** A rectangle in points, with y growing downwards. */
export interface Box {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

/** Returns the horizontal extent of box. */
export function getWidth(box: Box): number {
    return box.right - box.left;
}

/** Returns the vertical extent of box. */
export function getHeight(box: Box): number {
    return box.bottom - box.top;
}

/** Returns the x coordinate of the center of box. */
export function getCenterX(box: Box): number {
    return (box.left + box.right) / 2;
}

/** Returns the y coordinate of the center of box. */
export function getCenterY(box: Box): number {
    return (box.top + box.bottom) / 2;
}

/** Returns the smallest box that contains all boxes. */
export function getBounds(boxes: readonly Box[]): Box {
    const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    for (const box of boxes) {
        bounds.left = Math.min(bounds.left, box.left);
        bounds.top = Math.min(bounds.top, box.top);
        bounds.right = Math.max(bounds.right, box.right);
        bounds.bottom = Math.max(bounds.bottom, box.bottom);
    }
    return bounds;
}

/** Returns the length of the x range that both boxes cover; a negative value is the gap between them. */
export function getOverlapX(first: Box, second: Box): number {
    return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the length of the y range that both boxes cover; a negative value is the gap between them. */
export function getOverlapY(first: Box, second: Box): number {
    return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

/** Returns whether the boxes intersect or are at most tolerance apart on both axes. */
export function isNear(first: Box, second: Box, tolerance: number): boolean {
    return getOverlapX(first, second) >= -tolerance && getOverlapY(first, second) >= -tolerance;
}

/** Returns whether the center of inner lies within outer. */
export function containsCenter(outer: Box, inner: Box): boolean {
    const x = getCenterX(inner);
    const y = getCenterY(inner);
    return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

/** Returns the area of box. */
export function getArea(box: Box): number {
    return getWidth(box) * getHeight(box);
}

/** Returns the sum of the areas of boxes. */
export function getTotalArea(boxes: readonly Box[]): number {
    return boxes.reduce((sum, box) => sum + getArea(box), 0);
}

/** Returns whether the left edges, the centers or the right edges of two boxes are at most tolerance apart. */
export function isAlignedX(first: Box, second: Box, tolerance: number): boolean {
    return (
        Math.abs(first.left - second.left) <= tolerance ||
        Math.abs(first.right - second.right) <= tolerance ||
        Math.abs(getCenterX(first) - getCenterX(second)) <= tolerance
    );
}
