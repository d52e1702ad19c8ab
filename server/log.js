/** Logs an error's code, never its message, which can quote a request or a row. */
export function logFailure(activity, error) {
    console.error(`${new Date().toISOString()} ${activity} failed: ${error.code ?? error.name}`);
}
