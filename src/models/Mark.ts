export const MAX_MARK_COUNT = 8;
export const MAX_MARK_NAME_LENGTH = 24;

export interface Mark {
  id: string;
  name: string;
  positionMs: number;
  order: number;
}
