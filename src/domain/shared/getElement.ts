/** Returns elements[index], counting from the end if index is negative. Throws if there is none. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index < 0 ? elements.length + index : index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}
