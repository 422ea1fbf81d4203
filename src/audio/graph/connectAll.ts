import type { GraphNode } from './nodes';

/** Sums `sources` into `destination`, and returns it. */
export function connectAll(
  sources: GraphNode[],
  destination: GraphNode,
): GraphNode {
  for (const source of sources) source.connect(destination);
  return destination;
}
