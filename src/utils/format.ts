import i18next, { t } from "i18next";

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

// Hermes builds each Intl formatter through the platform, which is too slow to repeat for every list row.
const dateFormatsByKey = new Map<string, Intl.DateTimeFormat>();

function formatDate(date: Date, options: Intl.DateTimeFormatOptions): string {
    const key = i18next.language + JSON.stringify(options);
    const format = dateFormatsByKey.get(key) ?? new Intl.DateTimeFormat(i18next.language, options);
    dateFormatsByKey.set(key, format);
    return format.format(date);
}

/** Formats a past time as "Today", "Yesterday" or a short date, with the year only if it is not the current one. */
export function formatRecentDate(isoTime: string, now: Date): string {
    const date = new Date(isoTime);
    const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
    if (date.toDateString() === now.toDateString()) {
        return t("common.today");
    }
    if (date.toDateString() === yesterday.toDateString()) {
        return t("common.yesterday");
    }
    const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
    return formatDate(date, { day: "numeric", month: "short", year });
}

/** Formats a time as its day and month, such as "February 4", which does not break across lines. */
export function formatDayAndMonth(isoTime: string): string {
    return formatDate(new Date(isoTime), { day: "numeric", month: "long" }).replaceAll(" ", "\u00a0");
}

/** Formats a file size in KB or MB, rounded up so that a size over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
    if (sizeBytes < BYTES_PER_MEGABYTE) {
        return t("common.kilobytes", { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) });
    }
    return t("common.megabytes", { size: Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10 });
}

/** Joins the parts of a metadata line, leaving out the empty ones. */
export function joinMetadata(parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(" · ");
}

/** Formats ascending integers with runs shortened, such as "2, 5–8". */
export function formatNumberRanges(numbers: number[]): string {
    const starts = numbers.filter((value, index) => numbers[index - 1] !== value - 1);
    const ends = numbers.filter((value, index) => numbers[index + 1] !== value + 1);
    return starts.map((start, index) => (start === ends[index] ? `${start}` : `${start}–${ends[index]}`)).join(", ");
}
