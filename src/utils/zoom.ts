export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** A page's scale, and the offset of its centre from the viewport's. A type alias, as `withTiming` requires. */
export type ZoomView = { x: number; y: number; scale: number };

export interface ZoomBounds {
    viewport: Size;
    /** The page's size at scale 1. */
    page: Size;
}

export const MAX_ZOOM = 5;
export const UNZOOMED_VIEW: ZoomView = { x: 0, y: 0, scale: 1 };

/** A scale below this snaps to 1, so that rounding cannot leave a page barely zoomed. */
const MIN_ZOOMED_SCALE = 1.001;

function clampOffset(offset: number, pageLength: number, viewportLength: number): number {
    "worklet";
    const maxOffset = Math.max(pageLength - viewportLength, 0) / 2;
    return maxOffset === 0 ? 0 : Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the largest size with the proportions of `image` that leaves `margin` on all sides of `viewport`. */
export function fitSize(image: Size, viewport: Size, margin: number): Size {
    const scale = Math.min((viewport.width - 2 * margin) / image.width, (viewport.height - 2 * margin) / image.height);
    return { width: image.width * Math.max(scale, 0), height: image.height * Math.max(scale, 0) };
}

/** Moves `view` by `change`, as far as the page still covers the viewport. */
export function panView({ x, y, scale }: ZoomView, change: Point, { page, viewport }: ZoomBounds): ZoomView {
    "worklet";
    return {
        x: clampOffset(x + change.x, page.width * scale, viewport.width),
        y: clampOffset(y + change.y, page.height * scale, viewport.height),
        scale,
    };
}

/** Scales `view` to `requestedScale`, within the limits, keeping the page's point at `focus` where it is. */
export function zoomView(view: ZoomView, requestedScale: number, focus: Point, bounds: ZoomBounds): ZoomView {
    "worklet";
    const scale = requestedScale < MIN_ZOOMED_SCALE ? 1 : Math.min(requestedScale, MAX_ZOOM);
    const growth = scale / view.scale - 1;
    const change = {
        x: (view.x - (focus.x - bounds.viewport.width / 2)) * growth,
        y: (view.y - (focus.y - bounds.viewport.height / 2)) * growth,
    };
    return panView({ ...view, scale }, change, bounds);
}
