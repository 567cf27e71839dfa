import type { DrawingElement, ElementId } from "./element";

/** Holds 1 to 256 elements in ascending id order. */
export type ElementChunk = readonly DrawingElement[];

/** Elements in ascending id order. A change replaces only the chunks that it touches. */
export type ElementList = readonly ElementChunk[];

const MAX_CHUNK_LENGTH = 256;
const INSERTED_ID_STEP = 2 ** -12;

/** Returns the index of the last chunk that starts at or before `elementId`, or 0 if none does. */
function findChunkIndex(list: ElementList, elementId: ElementId): number {
  let lowIndex = 0;
  let highIndex = list.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (list[middleIndex][0].id <= elementId) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the index of the first element whose id is at least `elementId`. */
function findLowerBound(chunk: ElementChunk, elementId: ElementId): number {
  // Ids are usually consecutive, which makes the search unnecessary.
  const likelyIndex = elementId - chunk[0]?.id;
  if (chunk[likelyIndex]?.id === elementId) return likelyIndex;
  let lowIndex = 0;
  let highIndex = chunk.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (chunk[middleIndex].id < elementId) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function getElementIndex(chunk: ElementChunk, elementId: ElementId): number {
  const index = findLowerBound(chunk, elementId);
  if (chunk[index]?.id !== elementId) throw new RangeError(`elementId ${elementId} does not exist`);
  return index;
}

/** Splits evenly, so that repeated insertions into a full chunk do not each add a chunk. */
function splitIntoChunks(elements: readonly DrawingElement[]): ElementChunk[] {
  const chunkLength = Math.ceil(elements.length / Math.ceil(elements.length / MAX_CHUNK_LENGTH));
  const chunks: ElementChunk[] = [];
  for (let index = 0; index < elements.length; index += chunkLength) {
    chunks.push(elements.slice(index, index + chunkLength));
  }
  return chunks;
}

/** Calls `editChunk` for each of `elementIds` with a mutable copy of the chunk that covers it. */
function editChunks(
  list: ElementList,
  elementIds: readonly ElementId[],
  editChunk: (chunk: DrawingElement[], idIndex: number) => void,
): ElementList {
  const editedChunks = new Map<number, DrawingElement[]>();
  elementIds.forEach((elementId, idIndex) => {
    const chunkIndex = findChunkIndex(list, elementId);
    const chunk = editedChunks.get(chunkIndex) ?? list[chunkIndex]?.slice() ?? [];
    editedChunks.set(chunkIndex, chunk);
    editChunk(chunk, idIndex);
  });

  const chunks = list.slice();
  // Descending order keeps the remaining indexes valid when a chunk splits or becomes empty.
  for (const [chunkIndex, chunk] of [...editedChunks].sort(([first], [second]) => second - first)) {
    chunks.splice(chunkIndex, 1, ...splitIntoChunks(chunk));
  }
  return chunks;
}

export function getElementIds(elements: readonly DrawingElement[]): ElementId[] {
  return elements.map((element) => element.id);
}

/** `elements` may be in any order. */
export function createElementList(elements: readonly DrawingElement[]): ElementList {
  return addElements([], elements);
}

/** Returns the elements in paint order. */
export function listElements(list: ElementList): DrawingElement[] {
  return list.flat();
}

export function findElement(list: ElementList, elementId: ElementId): DrawingElement | null {
  const chunk = list[findChunkIndex(list, elementId)] ?? [];
  const element = chunk[findLowerBound(chunk, elementId)];
  return element?.id === elementId ? element : null;
}

/** Throws a RangeError if `elementId` is not in `list`. */
export function getElement(list: ElementList, elementId: ElementId): DrawingElement {
  const chunk = list[findChunkIndex(list, elementId)] ?? [];
  return chunk[getElementIndex(chunk, elementId)];
}

/** Returns an unused id that paints directly above `elementId`, or null if no such number is left. */
export function findIdAbove(list: ElementList, elementId: ElementId): ElementId | null {
  const chunkIndex = findChunkIndex(list, elementId);
  const elements = list.slice(chunkIndex, chunkIndex + 2).flat();
  const nextId = elements.find(({ id }) => id > elementId)?.id ?? Infinity;
  const insertedId = Math.min(elementId + INSERTED_ID_STEP, (elementId + nextId) / 2);
  return insertedId > elementId && insertedId < nextId ? insertedId : null;
}

/** Throws a RangeError if an id is already in `list`. */
export function addElements(list: ElementList, elements: readonly DrawingElement[]): ElementList {
  return editChunks(list, getElementIds(elements), (chunk, idIndex) => {
    const element = elements[idIndex];
    const index = findLowerBound(chunk, element.id);
    if (chunk[index]?.id === element.id) {
      throw new RangeError(`elementId ${element.id} already exists`);
    }
    chunk.splice(index, 0, element);
  });
}

/** Throws a RangeError if an id is not in `list`. */
export function removeElements(list: ElementList, elementIds: readonly ElementId[]): ElementList {
  return editChunks(list, elementIds, (chunk, idIndex) => {
    chunk.splice(getElementIndex(chunk, elementIds[idIndex]), 1);
  });
}

/** Each element replaces the one with the same id. Throws a RangeError if there is none. */
export function replaceElements(
  list: ElementList,
  elements: readonly DrawingElement[],
): ElementList {
  return editChunks(list, getElementIds(elements), (chunk, idIndex) => {
    chunk[getElementIndex(chunk, elements[idIndex].id)] = elements[idIndex];
  });
}

function listUnsharedElements(list: ElementList, otherList: ElementList): DrawingElement[] {
  const sharedChunks = new Set(otherList);
  return listElements(list.filter((chunk) => !sharedChunks.has(chunk)));
}

/** Compares elements by identity, so a replaced element is both removed and added. */
export function diffElementLists(
  previous: ElementList,
  next: ElementList,
): { removed: DrawingElement[]; added: DrawingElement[] } {
  const previousElements = listUnsharedElements(previous, next);
  const nextElements = listUnsharedElements(next, previous);
  const removed: DrawingElement[] = [];
  const added: DrawingElement[] = [];
  let nextIndex = 0;
  for (const element of previousElements) {
    while (nextElements[nextIndex]?.id < element.id) added.push(nextElements[nextIndex++]);
    if (nextElements[nextIndex] === element) nextIndex++;
    else removed.push(element);
  }
  return { removed, added: added.concat(nextElements.slice(nextIndex)) };
}
