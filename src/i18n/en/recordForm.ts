export const recordForm = {
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chooseMonth: '{{month}}, choose a year and month',
    earlierYears: 'Earlier years',
    laterYears: 'Later years',
    year: 'Year',
    month: 'Month',
    selected: 'selected',
    // One character for each weekday, from Sunday.
    weekdayInitials: 'SMTWTFS',
  },
};
