/** Returns `elements[index]`. Throws a RangeError if `index` is out of bounds. */
export function getElement<Element>(elements: ArrayLike<Element>, index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${elements.length}`);
  }
  return element;
}
