import { BLUE, createRectangleFill } from "@/test/support/drawing-builders";

import {
  addElements,
  createElementList,
  diffElementLists,
  findElement,
  getElementIds,
  listElements,
  removeElements,
  replaceElements,
} from "./element-list";

function createFills(ids: number[]) {
  return ids.map((id) => createRectangleFill(id));
}

const longList = createElementList(createFills(Array.from({ length: 600 }, (_, index) => index)));

test("a long list is divided into even chunks of at most 256", () => {
  expect(longList.map((chunk) => chunk.length)).toEqual([200, 200, 200]);
});

test("added elements take their position by id", () => {
  const list = addElements(createElementList(createFills([4, 2])), createFills([5, 1, 3]));

  expect(getElementIds(listElements(list))).toEqual([1, 2, 3, 4, 5]);
});

test("a replacement copies only its own chunk", () => {
  const list = replaceElements(longList, [{ ...createRectangleFill(300), color: BLUE }]);

  expect(list.map((chunk, index) => chunk === longList[index])).toEqual([true, false, true]);
});

test("a chunk that loses all its elements is removed", () => {
  expect(removeElements(longList, getElementIds(longList[1]))).toEqual([longList[0], longList[2]]);
});

test("findElement returns null for an absent id", () => {
  expect(findElement(longList, 600)).toBeNull();
  expect(findElement([], 1)).toBeNull();
});

test("a difference lists a replaced element as both removed and added", () => {
  const [first, replaced, last, inserted, replacement] = createFills([1, 3, 5, 2, 3]);

  const difference = diffElementLists(
    [[first, replaced, last]],
    [[first, inserted], [replacement]],
  );

  expect(difference).toEqual({ removed: [replaced, last], added: [inserted, replacement] });
});
