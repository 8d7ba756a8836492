import { getLast, groupBy, splitIntoRuns } from "../collections";
import { type Box, getBounds, getCenterX, getCenterY, getHeight, getWidth } from "../geometry";

/** A horizontal or vertical line: its coordinate across its direction, and its extent along it. */
export interface Ruling {
    position: number;
    start: number;
    end: number;
}

export interface RulingSet {
    horizontals: Ruling[];
    verticals: Ruling[];
}

/** Lines within this many points of each other coincide or touch. */
export const SNAP_TOLERANCE = 3;
const COLLINEAR_TOLERANCE = 1.2;
const MIN_RULING_LENGTH = 6;
/** A page with more lines in one direction is a drawing, and comparing all pairs would be slow. */
const MAX_RULING_COUNT = 1500;

/** Joins the pieces in boxes into whole horizontal and vertical lines, each ordered by position. */
export function mergeRulings(boxes: readonly Box[]): RulingSet {
    const horizontals = mergeCollinear(
        boxes
            .filter((box) => getWidth(box) >= getHeight(box))
            .map((box) => ({ position: getCenterY(box), start: box.left, end: box.right })),
    );
    const verticals = mergeCollinear(
        boxes
            .filter((box) => getWidth(box) < getHeight(box))
            .map((box) => ({ position: getCenterX(box), start: box.top, end: box.bottom })),
    );
    return Math.max(horizontals.length, verticals.length) > MAX_RULING_COUNT
        ? { horizontals: [], verticals: [] }
        : { horizontals, verticals };
}

/** Returns the sets of rulings that are connected through crossings. */
export function findConnectedRulings({ horizontals, verticals }: RulingSet): RulingSet[] {
    let components: RulingSet[] = horizontals.map((horizontal) => ({ horizontals: [horizontal], verticals: [] }));
    for (const vertical of verticals) {
        const groups = groupBy(components, (component) =>
            component.horizontals.some((horizontal) => intersects(horizontal, vertical)),
        );
        const crossed = groups.get(true) ?? [];
        const merged = {
            horizontals: crossed.flatMap((set) => set.horizontals),
            verticals: [...crossed.flatMap((set) => set.verticals), vertical],
        };
        components = crossed.length === 0 ? components : [...(groups.get(false) ?? []), merged];
    }
    return components.filter((component) => component.verticals.length > 0);
}

/** Returns the smallest box that contains all rulings of set. */
export function getRulingBounds({ horizontals, verticals }: RulingSet): Box {
    return getBounds([
        ...horizontals.map(({ position, start, end }) => ({
            left: start,
            right: end,
            top: position,
            bottom: position,
        })),
        ...verticals.map(({ position, start, end }) => ({ left: position, right: position, top: start, bottom: end })),
    ]);
}

/** Returns the distinct values of positions in ascending order, where values closer than minDistance count as one. */
export function clusterPositions(positions: readonly number[], minDistance: number): number[] {
    const sorted = [...positions].sort((first, second) => first - second);
    return splitIntoRuns(sorted, (position, run) => position - run[0] > minDistance).map(
        (run) => (run[0] + getLast(run)) / 2,
    );
}

/** Returns whether a ruling within tolerance of position passes the coordinate along. */
export function hasRulingAt(rulings: readonly Ruling[], position: number, along: number, tolerance: number): boolean {
    return rulings.some(
        (ruling) => Math.abs(ruling.position - position) <= tolerance && ruling.start <= along && along <= ruling.end,
    );
}

function intersects(first: Ruling, second: Ruling): boolean {
    const reaches = (ruling: Ruling, position: number): boolean =>
        position >= ruling.start - SNAP_TOLERANCE && position <= ruling.end + SNAP_TOLERANCE;
    return reaches(first, second.position) && reaches(second, first.position);
}

function mergeCollinear(pieces: Ruling[]): Ruling[] {
    pieces.sort((first, second) => first.position - second.position);
    const merged: Ruling[] = [];
    for (const collinear of splitIntoRuns(
        pieces,
        (piece, run) => piece.position - run[0].position > COLLINEAR_TOLERANCE,
    )) {
        let current: Ruling | undefined;
        for (const piece of collinear.sort((first, second) => first.start - second.start)) {
            if (current && piece.start <= current.end + SNAP_TOLERANCE) {
                current.end = Math.max(current.end, piece.end);
            } else {
                current = { ...piece };
                merged.push(current);
            }
        }
    }
    return merged.filter((ruling) => ruling.end - ruling.start >= MIN_RULING_LENGTH);
}
