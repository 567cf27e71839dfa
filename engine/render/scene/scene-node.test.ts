import { getSceneBounds } from "./scene-bounds";
import { createSceneNode, createSegmentsNode, createSequenceNode } from "./scene-node";

function createSegment(minX: number) {
  return { bounds: { minX, minY: 0, maxX: minX + 10, maxY: 10 }, draw: () => {} };
}

test("the bounds of a growing segment list include its earlier entries", () => {
  const segments = [createSegment(0)];
  const previous = createSegmentsNode(segments);
  segments.push(createSegment(50));

  const node = createSegmentsNode(segments, previous);

  expect(getSceneBounds(node)).toEqual({ minX: 0, minY: 0, maxX: 60, maxY: 10 });
});

test("the bounds of another segment list ignore the previous node", () => {
  const previous = createSegmentsNode([createSegment(0)]);

  const node = createSegmentsNode([createSegment(50)], previous);

  expect(getSceneBounds(node)).toEqual(createSegment(50).bounds);
});

test("a node with replaced children does not inherit memoized bounds", () => {
  const original = createSequenceNode([createSegmentsNode([createSegment(0)])]);
  getSceneBounds(original);

  const node = createSceneNode(original, [createSegmentsNode([createSegment(50)])]);

  expect(getSceneBounds(node)).toEqual(createSegment(50).bounds);
});
