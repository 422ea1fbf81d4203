import {
  createTrackDraft,
  getChangedValues,
  trackDraftReducer,
} from './trackDraftReducer';

function createMarks(names) {
  return names.map((name, order) => ({
    id: name,
    name,
    positionMs: order * 1000,
    order,
  }));
}

const TRACK = {
  title: 'Demo',
  bpm: 120,
  gridOffsetMs: 100,
  key: '8A',
  isVocal: true,
  marks: createMarks(['drop', 'intro', 'outro']),
};

function applyActions(actions, fields = {}) {
  return getChangedValues(
    actions.reduce(
      trackDraftReducer,
      createTrackDraft({ ...TRACK, ...fields }),
    ),
  );
}

it('reports only the fields that differ from the track', () => {
  expect(
    applyActions([
      { type: 'setDetails', details: { title: 'Demo', key: '3B' } },
    ]),
  ).toEqual({ key: '3B' });
});

describe('grid', () => {
  it('accumulates nudges, also to before the start of the track', () => {
    const nudges = Array(11).fill({ type: 'nudgeGrid', deltaMs: -10 });

    expect(applyActions(nudges)).toEqual({ gridOffsetMs: -10 });
  });

  it('starts bars after a two-beat pickup when a later downbeat is chosen', () => {
    expect(applyActions([{ type: 'setDownbeat', positionMs: 65_100 }])).toEqual(
      { gridOffsetMs: 1100 },
    );
  });

  it('keeps an offset of 0 when an existing downbeat is chosen at a rounded position', () => {
    // Bar 3 starts at 3,870.97 ms and bar 2 at 1,935.48 ms.
    for (const positionMs of [3871, 1935]) {
      expect(
        applyActions([{ type: 'setDownbeat', positionMs }], {
          bpm: 124,
          gridOffsetMs: 0,
        }),
      ).toEqual({});
    }
  });

  it('keeps the first downbeat when the tempo changes', () => {
    expect(applyActions([{ type: 'setBpm', bpm: 140 }], { bpm: 93.3 })).toEqual(
      { bpm: 140 },
    );
  });

  it('keeps a chosen and nudged downbeat on the grid when the tempo changes', () => {
    const changedValues = applyActions([
      { type: 'setDownbeat', positionMs: 10_000 },
      { type: 'nudgeGrid', deltaMs: 10 },
      { type: 'setBpm', bpm: 150 },
    ]);

    expect(changedValues.gridOffsetMs).toBe(10_010 - 6 * 1600);
  });

  it.each([19, 401, NaN])('ignores a tempo of %d BPM', bpm => {
    expect(applyActions([{ type: 'setBpm', bpm }])).toEqual({});
  });

  it('resets the grid and nothing else', () => {
    const changedValues = applyActions([
      { type: 'setBpm', bpm: 60 },
      { type: 'setDownbeat', positionMs: 777 },
      { type: 'setDetails', details: { isVocal: false } },
      { type: 'resetGrid' },
    ]);

    expect(changedValues).toEqual({ isVocal: false });
  });
});

describe('marks', () => {
  const mark = { id: 'new', name: 'big drop', positionMs: 64_123, order: 3 };

  it('appends a mark at its exact position', () => {
    expect(applyActions([{ type: 'addMark', mark }]).marks).toEqual([
      ...TRACK.marks,
      mark,
    ]);
  });

  it('ignores a ninth mark', () => {
    expect(
      applyActions([{ type: 'addMark', mark }], {
        marks: createMarks([...'12345678']),
      }),
    ).toEqual({});
  });

  it('keeps the order when a mark moves past another', () => {
    const { marks } = applyActions([
      { type: 'updateMark', markId: 'drop', fields: { positionMs: 5000 } },
    ]);

    expect(marks.map(({ positionMs }) => positionMs)).toEqual([
      5000, 1000, 2000,
    ]);
  });

  it('renumbers the marks after a reorder', () => {
    const { marks } = applyActions([
      { type: 'reorderMark', markId: 'outro', index: 0 },
    ]);

    expect(marks.map(({ name, order }) => `${order} ${name}`)).toEqual([
      '0 outro',
      '1 drop',
      '2 intro',
    ]);
  });

  it('deletes every mark except the last one', () => {
    const { marks } = applyActions(
      TRACK.marks.map(({ id }) => ({ type: 'deleteMark', markId: id })),
    );

    expect(marks).toMatchObject([{ name: 'outro' }]);
  });
});
