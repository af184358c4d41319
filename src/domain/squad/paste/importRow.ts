/** One entry of a pasted list. name and number are unvalidated, like the fields of a form. */
export interface ImportRow {
  name: string;
  /** Empty if the entry has no shirt number. */
  number: string;
  /** False for text that is not a player, such as a title. The user can change it. */
  isIncluded: boolean;
}

export function createExcludedRow(text: string): ImportRow {
  return { name: text, number: '', isIncluded: false };
}
