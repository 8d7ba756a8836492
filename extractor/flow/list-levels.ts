import type { FlowParagraph } from "./flow-block";
import { getMarkerPattern, isBullet } from "./typed-marker";

const MAX_LEVEL = 9;
const FIRST_MARKER = /^\W?[1ai]\W$/i;

interface OpenLevel {
    level: number;
    marker: string;
    pattern: string;
    indent: number;
}

/** Works out the depth of consecutive list items from their stated level, their marker's pattern and their indent. */
export class ListLevelTracker {
    private openLevels: OpenLevel[] = [];

    /** Returns the depth, from 1, of the next item. */
    addItem({ marker = "", listLevel, indent = 0 }: FlowParagraph): number {
        const pattern = getMarkerPattern(marker, this.openLevels.at(-1)?.marker);
        // Word's "List Bullet 2" and lists that are nested by indenting state level 1, so only deeper levels are trusted.
        const level =
            listLevel !== undefined && listLevel > 1
                ? listLevel
                : this.inferLevel({ marker, pattern, indent }, listLevel === undefined);
        this.openLevels = [...this.openLevels.filter((open) => open.level < level), { level, marker, pattern, indent }];
        return level;
    }

    /** Ends the list, so that the next item starts a new one. */
    reset(): void {
        this.openLevels = [];
    }

    private inferLevel({ marker, pattern, indent }: Omit<OpenLevel, "level">, isTyped: boolean): number {
        const siblings = this.openLevels.filter((open) => open.pattern === pattern);
        // Right-aligned numbers differ in indent, so only a bullet or a restarted number can start a level by its indent.
        const canStartLevel = isBullet(marker) || FIRST_MARKER.test(marker);
        const sibling =
            siblings.findLast((open) => open.indent === indent) ?? (canStartLevel ? undefined : siblings.at(-1));
        if (sibling) {
            return sibling.level;
        }
        const parent = this.openLevels.findLast(
            (open) =>
                open.indent < indent || (isTyped && open.indent === indent && isSubordinate(pattern, open.pattern)),
        );
        return Math.min((parent?.level ?? 0) + 1, MAX_LEVEL);
    }
}

/** At the same indent, nothing nests under a bullet, and "1" does not nest under "1.1". */
function isSubordinate(pattern: string, parentPattern: string): boolean {
    return !isBullet(parentPattern) && !parentPattern.startsWith(pattern);
}
