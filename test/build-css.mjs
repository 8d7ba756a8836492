// Prints global.css as Tailwind builds it. Tailwind cannot run inside Jest's module system.
import { readFileSync } from "node:fs";

import tailwind from "@tailwindcss/postcss";
import postcss from "postcss";

const { css } = await postcss([tailwind({ optimize: true })]).process(readFileSync("global.css", "utf8"), {
    from: "global.css",
});
process.stdout.write(css);
