import js from "@eslint/js";
import jsdoc from "eslint-plugin-jsdoc";
import { defineConfig } from "eslint/config";
import typescript from "typescript-eslint";

export default defineConfig([
    { ignores: ["assets", "dist", "eslint.config.js"] },
    js.configs.recommended,
    typescript.configs.recommendedTypeChecked,
    {
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
        rules: {
            curly: ["error", "all"],
            eqeqeq: "error",
            "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
        },
    },
    {
        files: ["src/**", "migrations/**"],
        plugins: { jsdoc },
        rules: {
            "no-restricted-imports": ["error", { patterns: ["**/dev/**", "**/test/**", "**/bench/**"] }],
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "jsdoc/require-jsdoc": ["error", { publicOnly: true }],
        },
    },
    {
        // Vitest's asymmetric matchers and light-my-request's json() are typed as any.
        files: ["test/**"],
        rules: {
            "@typescript-eslint/no-unsafe-assignment": "off",
        },
    },
]);
