/** @import { ImportProblemCode } from '../../domain/imports/import-problems.js' */
import { readImportProblem } from '../../domain/imports/import-problems.js';

/** A fault of the file as a whole, which its sender can mend. */
export class UnreadableFile extends Error {
  /**
   * @param {ImportProblemCode} code
   * @param {Record<string, number>} [figures]
   */
  constructor(code, figures = {}) {
    super(code);
    const params = Object.entries(figures).map(([name, figure]) => [name, String(figure)]);
    this.problem = readImportProblem(code, Object.fromEntries(params));
  }
}
