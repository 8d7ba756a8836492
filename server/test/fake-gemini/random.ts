import { createHash } from "node:crypto";

/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. */
export function createRandom(seed: string | number): () => number {
    let drawCount = 0;
    return () => createHash("md5").update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Picks one of `items` with probability `rate`, and otherwise nothing. */
export function pickRandomItem<Item>(items: readonly Item[], random: () => number, rate = 1): Item | undefined {
    if (items.length === 0 || random() >= rate) {
        return undefined;
    }
    return items[Math.floor(random() * items.length)];
}
