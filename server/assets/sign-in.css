@font-face {
    font-family: Literata;
    font-weight: 600;
    font-display: swap;
    src: url("literata.woff2") format("woff2");
}

:root {
    --canvas: #ffffff;
    --surface: #f3f7f5;
    --foreground: #14201c;
    --foreground-secondary: #55635e;
    --divider: #dde5e1;
    --primary: #0b6e5a;
    --on-primary: #ffffff;
    --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
    :root {
        --canvas: #111615;
        --surface: #1b2220;
        --foreground: #e9efec;
        --foreground-secondary: #9dada7;
        --divider: #2b3532;
        --primary: #5fd4b4;
        --on-primary: #06261e;
        --danger: #f2a19b;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

::selection {
    background: var(--divider);
    color: var(--foreground);
}

body {
    background: var(--canvas);
    color: var(--foreground);
    font:
        1rem/1.45 -apple-system,
        Roboto,
        "Segoe UI",
        Arial,
        sans-serif;
    -webkit-tap-highlight-color: transparent;
}

main {
    max-width: 27rem;
    margin: 0 auto;
    padding: clamp(1.25rem, 6vh, 6rem) 1.5rem 2rem;
}

.brand,
h1 {
    font-family: Literata, Georgia, serif;
    font-weight: 600;
}

.brand {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    margin-bottom: clamp(1.25rem, 5vh, 3rem);
    color: var(--primary);
    font-size: 1.25rem;
}

h1 {
    font-size: 1.75rem;
    line-height: 1.25;
}

.hint {
    margin: 0.5rem 0 1.75rem;
    color: var(--foreground-secondary);
}

.hint strong {
    display: block;
    color: var(--foreground);
    font-weight: 600;
    overflow-wrap: anywhere;
}

label {
    display: block;
    margin-bottom: 0.5rem;
    color: var(--foreground-secondary);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

input {
    width: 100%;
    min-height: 3.25rem;
    padding: 0 1rem;
    border: 1px solid var(--foreground-secondary);
    border-radius: 14px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    font-size: 1.0625rem;
}

input:focus {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
}

input[aria-invalid="true"] {
    outline: 2px solid var(--danger);
    outline-offset: -1px;
}

#code {
    font-size: 1.625rem;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.4em;
    text-align: center;
    text-indent: 0.4em;
}

.feedback {
    margin: 0.5rem 0 1rem;
    color: var(--primary);
    font-size: 0.875rem;
}

input[aria-invalid="true"] + .feedback {
    color: var(--danger);
}

button,
.primary {
    min-height: 2.75rem;
    padding: 0 0.5rem;
    border: 0;
    border-radius: 14px;
    background: none;
    color: var(--primary);
    font: inherit;
    font-size: 0.9375rem;
    font-weight: 600;
    cursor: pointer;
    transition: opacity 120ms;
}

.primary {
    display: grid;
    place-items: center;
    width: 100%;
    min-height: 3.25rem;
    background: var(--primary);
    color: var(--on-primary);
    font-size: 1rem;
    text-decoration: none;
}

.primary[hidden] {
    display: none;
}

:is(button, .primary):is(:active, :disabled) {
    opacity: 0.6;
}

:is(button, .primary):focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
}

.alternatives {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-around;
    margin-top: 0.75rem;
}

.note {
    margin-top: 1.75rem;
    padding-top: 1rem;
    border-top: 1px solid var(--divider);
    color: var(--foreground-secondary);
    font-size: 0.8125rem;
}
