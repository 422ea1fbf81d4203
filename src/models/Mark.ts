export const MAX_MARK_COUNT = 8;

export interface Mark {
  id: string;
  name: string;
  positionMs: number;
  order: number;
}

export function sortMarks(marks: readonly Mark[]): Mark[] {
  return [...marks].sort((first, second) => first.order - second.order);
}

/** Returns a mark that is ordered after `marks` and has the first unused default name. */
export function createMark(
  marks: readonly Mark[],
  id: string,
  positionMs: number,
): Mark {
  const usedNames = new Set(marks.map(mark => mark.name));
  let markNumber = marks.length + 1;
  while (usedNames.has(`Mark ${markNumber}`)) markNumber++;
  return {
    id,
    name: `Mark ${markNumber}`,
    positionMs: Math.max(0, Math.round(positionMs)),
    order: Math.max(-1, ...marks.map(mark => mark.order)) + 1,
  };
}
