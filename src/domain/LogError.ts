/** Records a caught `error` under the name of the `operation` that failed. */
export type LogError = (operation: string, error: unknown) => void;
