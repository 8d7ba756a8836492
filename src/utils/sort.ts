/** Returns a copy of `records` with the newest first. */
export function sortNewestFirst<Row extends { createdAt: string }>(records: Row[]): Row[] {
    // ISO 8601 times in UTC sort as strings.
    return [...records].sort(
        (first, second) => Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt),
    );
}
