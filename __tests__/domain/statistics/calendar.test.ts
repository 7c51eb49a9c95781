import {buildCalendarMarks} from '../../../src/domain/statistics';
import {buildRecord, TODAY} from '../../support/builders';

function markDates(dates, month) {
  return buildCalendarMarks(
    dates.map(date => buildRecord({date})),
    month,
  );
}

describe('buildCalendarMarks', () => {
  it('marks each category of a day once, in catalog order', () => {
    const records = ['everyday', 'exercise', 'everyday'].map(categoryId =>
      buildRecord({categoryId}),
    );

    expect(buildCalendarMarks(records, '2027-01')).toEqual({
      [TODAY]: {
        recordCount: 3,
        categoryIds: ['exercise', 'everyday'],
        joinsPreviousDay: false,
        joinsNextDay: false,
      },
    });
  });

  it('joins consecutive days across a year boundary', () => {
    expect(
      markDates(['2026-12-31', '2027-01-01', '2027-01-02'], '2027-01'),
    ).toMatchObject({
      '2026-12-31': {joinsPreviousDay: false, joinsNextDay: true},
      '2027-01-01': {joinsPreviousDay: true, joinsNextDay: true},
      '2027-01-02': {joinsPreviousDay: true, joinsNextDay: false},
    });
  });

  it('does not join across a leap day without a record', () => {
    expect(
      markDates(['2028-02-28', '2028-03-01'], '2028-02')['2028-02-28']
        .joinsNextDay,
    ).toBe(false);
  });

  it("joins the page's first and last cell to days outside the page", () => {
    expect(
      markDates(
        ['2026-12-25', '2026-12-26', '2027-02-06', '2027-02-07'],
        '2027-01',
      ),
    ).toEqual({
      '2026-12-26': expect.objectContaining({joinsPreviousDay: true}),
      '2027-02-06': expect.objectContaining({joinsNextDay: true}),
    });
  });

  it('leaves out the same month of another year', () => {
    expect(markDates(['2026-01-10'], '2027-01')).toEqual({});
  });
});
