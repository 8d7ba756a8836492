import { OPS, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { type Box, getArea, getHeight, getWidth } from "../layout/geometry";
import { getPointBounds, type Matrix, multiplyMatrices, type Point, transformPoint } from "./matrix";

export type OperatorList = Awaited<ReturnType<PDFPageProxy["getOperatorList"]>>;

export interface PageGraphics {
    rulings: Box[];
    shapes: Box[];
    images: Box[];
}

interface GraphicsState {
    transform: Matrix;
    fillColor: string;
}

interface Subpath {
    points: Point[];
    hasCurve: boolean;
}

interface FilledRectangle extends Box {
    color: string;
}

/** A filled rectangle up to this thickness in points is a line. */
const MAX_RULING_THICKNESS = 3.5;
/** A segment that deviates less than this many points from an axis is horizontal or vertical. */
const AXIS_TOLERANCE = 0.6;
/** Text shading directly follows the fill of its cell, so only this many preceding fills are compared. */
const FILL_WINDOW = 30;
const WHITE = "#ffffff";

/** pdf.js's DrawOPS, which it does not export: the coordinate count of moveTo, lineTo, both curves and closePath. */
const PATH_COORDINATE_COUNTS = [2, 2, 6, 4, 0];
const MOVE_TO = 0;
const LINE_TO = 1;
const CLOSE_PATH = 4;

const FILL_OPERATORS = new Set([OPS.fill, OPS.eoFill]);
const IMAGE_OPERATORS = new Set([
    OPS.paintImageXObject,
    OPS.paintImageXObjectRepeat,
    OPS.paintInlineImageXObject,
    OPS.paintInlineImageXObjectGroup,
    OPS.paintImageMaskXObject,
    OPS.paintImageMaskXObjectGroup,
    OPS.paintImageMaskXObjectRepeat,
]);
const NON_PAINTING_OPERATORS = new Set([
    OPS.setGState,
    OPS.dependency,
    OPS.setRenderingIntent,
    OPS.setFillRGBColor,
    OPS.beginMarkedContent,
    OPS.beginMarkedContentProps,
    OPS.endMarkedContent,
]);
/** A smaller image, in square points, cannot show text; nor is a plain translation or scale mistaken for one. */
const MIN_IMAGE_AREA = 400;

/** Returns the lines, shapes and images that operators paint, in the coordinates of pageTransform. */
export function readGraphics(operators: OperatorList, pageTransform: Matrix): PageGraphics {
    const graphics: PageGraphics = { rulings: [], shapes: [], images: [] };
    const fills: FilledRectangle[] = [];
    const savedStates: GraphicsState[] = [];
    let state: GraphicsState = { transform: pageTransform, fillColor: "#000000" };
    const addImage = (): void => {
        graphics.images.push(
            getPointBounds([transformPoint(state.transform, 0, 0), transformPoint(state.transform, 1, 1)]),
        );
    };
    let isAfterTransform = false;
    operators.fnArray.forEach((operator, index) => {
        const operands = operators.argsArray[index];
        // pdf.js omits an image that exceeds maxImageSize, which leaves its transform with nothing to paint.
        if (isAfterTransform && operator === OPS.restore) {
            addImage();
        }
        isAfterTransform = operator === OPS.transform || (isAfterTransform && NON_PAINTING_OPERATORS.has(operator));
        if (operator === OPS.save) {
            savedStates.push(state);
        } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
            state = savedStates.pop() ?? state;
        } else if (operator === OPS.transform) {
            state = { ...state, transform: multiplyMatrices(state.transform, operands) };
        } else if (operator === OPS.paintFormXObjectBegin) {
            savedStates.push(state);
            state = operands[0] ? { ...state, transform: multiplyMatrices(state.transform, operands[0]) } : state;
        } else if (operator === OPS.setFillRGBColor) {
            state = { ...state, fillColor: operands[0] };
        } else if (IMAGE_OPERATORS.has(operator)) {
            addImage();
        } else if (operator === OPS.constructPath && operands[0] !== OPS.endPath && operands[1][0]) {
            for (const subpath of readSubpaths(operands[1][0], state.transform)) {
                if (FILL_OPERATORS.has(operands[0])) {
                    addFill(graphics, fills, subpath, state.fillColor);
                } else {
                    addStroke(graphics, subpath);
                }
            }
        }
    });
    const images = graphics.images.filter((image) => getArea(image) >= MIN_IMAGE_AREA);
    return { ...graphics, images, rulings: [...graphics.rulings, ...fills.flatMap(getEdges)] };
}

function readSubpaths(path: Float32Array, transform: Matrix): Subpath[] {
    const subpaths: Subpath[] = [];
    for (let index = 0; index < path.length; index += 1 + PATH_COORDINATE_COUNTS[path[index]]) {
        const command = path[index];
        const end = index + PATH_COORDINATE_COUNTS[command];
        const subpath = subpaths.at(-1);
        if (command === CLOSE_PATH) {
            subpath?.points.push(subpath.points[0]);
            continue;
        }
        const point = transformPoint(transform, path[end - 1], path[end]);
        if (command === MOVE_TO || !subpath) {
            subpaths.push({ points: [point], hasCurve: false });
        } else {
            subpath.points.push(point);
            subpath.hasCurve ||= command !== LINE_TO;
        }
    }
    return subpaths.filter((subpath) => subpath.points.length > 1);
}

function getSegments({ points }: Subpath): Box[] {
    return points.slice(1).map((point, index) => getPointBounds([points[index], point]));
}

function isRectilinear(subpath: Subpath): boolean {
    return !subpath.hasCurve && getSegments(subpath).every((segment) => getThickness(segment) <= AXIS_TOLERANCE);
}

function getThickness(box: Box): number {
    return Math.min(getWidth(box), getHeight(box));
}

function addStroke(graphics: PageGraphics, subpath: Subpath): void {
    if (isRectilinear(subpath)) {
        getSegments(subpath).forEach((segment) => graphics.rulings.push(segment));
    } else {
        graphics.shapes.push(getPointBounds(subpath.points));
    }
}

function addFill(graphics: PageGraphics, fills: FilledRectangle[], subpath: Subpath, color: string): void {
    const bounds = getPointBounds(subpath.points);
    if (getThickness(bounds) <= MAX_RULING_THICKNESS && !subpath.hasCurve) {
        graphics.rulings.push(bounds);
    } else if (!isRectilinear(subpath)) {
        graphics.shapes.push(bounds);
    } else if (color !== WHITE) {
        addRectangle(fills, { ...bounds, color });
    }
}

/** Adds rectangle to fills, merging it with a fill of its color that it has no visible edge against. */
function addRectangle(fills: FilledRectangle[], rectangle: FilledRectangle): void {
    const sameColorFills = fills.slice(-FILL_WINDOW).filter((fill) => fill.color === rectangle.color);
    const extendedFill = sameColorFills.find(
        (fill) =>
            encloses({ ...fill, bottom: Infinity }, rectangle) &&
            encloses({ ...rectangle, top: -Infinity }, fill) &&
            rectangle.top <= fill.bottom + AXIS_TOLERANCE,
    );
    if (extendedFill) {
        extendedFill.bottom = rectangle.bottom;
    } else if (!sameColorFills.some((fill) => encloses(fill, rectangle))) {
        fills.push(rectangle);
    }
}

function getEdges({ left, top, right, bottom }: Box): Box[] {
    return [
        { left, top, right, bottom: top },
        { left, top: bottom, right, bottom },
        { left, top, right: left, bottom },
        { left: right, top, right, bottom },
    ];
}

function encloses(outer: Box, inner: Box): boolean {
    const overhang = Math.max(
        outer.left - inner.left,
        outer.top - inner.top,
        inner.right - outer.right,
        inner.bottom - outer.bottom,
    );
    return overhang <= AXIS_TOLERANCE;
}
