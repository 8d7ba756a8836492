/** Returns the value at fraction (0 to 1) of the sorted values, or 0 when there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
    const sorted = [...values].sort((first, second) => first - second);
    return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0;
}

/** Returns the median of values, or 0 when there are none. */
export function getMedian(values: readonly number[]): number {
    return getQuantile(values, 0.5);
}

/** Returns the number of items that satisfy predicate. */
export function countMatches<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): number {
    return items.reduce((count, item, index) => count + (predicate(item, index) ? 1 : 0), 0);
}

/** Returns the fraction of items that satisfy predicate, or 0 when there are no items. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item, index: number) => boolean): number {
    return items.length === 0 ? 0 : countMatches(items, predicate) / items.length;
}

/** Returns the key that covers the most characters of items, which must not be empty. */
export function getDominant<Item extends { text: string }, Key>(
    items: readonly Item[],
    getKey: (item: Item) => Key,
): Key {
    let dominantKey = getKey(getLast(items));
    if (items.every((item) => getKey(item) === dominantKey)) {
        return dominantKey;
    }
    const characterCounts = new Map<Key, number>();
    let maxCount = 0;
    for (const item of items) {
        const key = getKey(item);
        const count = (characterCounts.get(key) ?? 0) + item.text.length;
        characterCounts.set(key, count);
        if (count > maxCount) {
            dominantKey = key;
            maxCount = count;
        }
    }
    return dominantKey;
}

/** Splits items into runs; an item starts a new run when isBoundary holds for it and the run before it. */
export function splitIntoRuns<Item>(
    items: readonly Item[],
    isBoundary: (item: Item, run: Item[], index: number) => boolean,
): Item[][] {
    const runs: Item[][] = [];
    items.forEach((item, index) => {
        const run = runs.at(-1);
        if (run && !isBoundary(item, run, index)) {
            run.push(item);
        } else {
            runs.push([item]);
        }
    });
    return runs;
}

/** Returns the last element of items, which must not be empty. */
export function getLast<Item>(items: readonly Item[]): Item {
    return items[items.length - 1] as Item;
}

/** Groups items by key, in order of first occurrence. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Returns the total length of the texts of items. */
export function countCharacters(items: readonly { text: string }[]): number {
    return items.reduce((count, item) => count + item.text.length, 0);
}
