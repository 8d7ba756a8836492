/** Runs a command's main function, and reports a failure as one line and exit status 1. */
export function runCommand(main: () => Promise<void>): void {
    main().catch((error: unknown) => {
        console.error(error instanceof Error ? error.message : error);
        process.exitCode = 1;
    });
}
