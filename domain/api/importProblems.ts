/** What is wrong with a file, or with one of its rows. */
export interface ImportProblem {
  code: string;
  values: Record<string, unknown>;
}
