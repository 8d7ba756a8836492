import { fitSize, MAX_ZOOM, panView, UNZOOMED_VIEW, zoomView } from "@/utils/zoom";

const BOUNDS = { viewport: { width: 400, height: 600 }, page: { width: 400, height: 500 } };
const CENTER = { x: 200, y: 300 };

it("fits a landscape page to the viewport's width", () => {
    expect(fitSize({ width: 200, height: 100 }, BOUNDS.viewport, 10)).toEqual({ width: 380, height: 190 });
});

it("keeps the point under the fingers still while zooming", () => {
    expect(zoomView(UNZOOMED_VIEW, 2, { x: 100, y: 350 }, BOUNDS)).toEqual({ x: 100, y: -50, scale: 2 });
});

it("stops at the largest zoom", () => {
    expect(zoomView(UNZOOMED_VIEW, 99, CENTER, BOUNDS).scale).toBe(MAX_ZOOM);
});

it("centres the page when zoomed out fully", () => {
    expect(zoomView({ x: 150, y: -90, scale: 2 }, 0.4, CENTER, BOUNDS)).toEqual(UNZOOMED_VIEW);
});

it("stops panning at the page's edges", () => {
    expect(panView({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, BOUNDS)).toEqual({ x: 200, y: -200, scale: 2 });
});
