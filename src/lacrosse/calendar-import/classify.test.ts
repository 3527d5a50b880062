import { classifyTitle, findRecurringSide } from './classify';

const classifySummary = (summary, hints) =>
  classifyTitle(summary, {
    ourNames: ['Herons'],
    category: '',
    isRepeating: false,
    usesDashFixtures: true,
    ...hints,
  });

test.each([
  '훈련 (우천시 취소)',
  'vs 가람 (우천 시 취소)',
  '훈련 - 비 오면 취소',
  '훈련 (우천 취소 가능)',
  '훈련 (우천 시 연기)',
  '연기된 경기 vs 가람',
  'Practice (cancelled if rain)',
  'Practice (if it rains, cancelled)',
  'Practice - may be postponed',
  'Practice NOT cancelled',
])('"%s" keeps its title and is not cancelled', (title) => {
  expect(classifySummary(title)).toMatchObject({ title, cancelled: false });
});

test.each([
  ['훈련 (우천 취소)', '훈련'],
  ['vs 가람 (연기)', 'vs 가람'],
  ['5시 훈련 취소', '5시 훈련'],
  ['vs 수원시 취소', 'vs 수원시'],
  ['[취소] 훈련 (우천시 취소)', '훈련 (우천시 취소)'],
  ['Practice (cancelled due to rain)', 'Practice'],
  ['Practice (cancelled - field closed)', 'Practice (field closed)'],
  ['**CANCELLED** Practice', 'Practice'],
  ['Playoff if needed: cancelled', 'Playoff if needed'],
])('"%s" is cancelled, with the title "%s"', (summary, title) => {
  expect(classifySummary(summary)).toMatchObject({ title, cancelled: true });
});

test.each([
  ['vs 가람 (우천 시 취소)', '가람'],
  ['vs Foxes, cancelled if rain', 'Foxes'],
  ['Foxes vs Herons 14U Blue', 'Foxes'],
  ['Foxes vs Bay Herons Storm', 'Foxes'],
  ['Herons 14U at Foxes', 'Foxes'],
  ['Foxes 14U @ Herons U-14 Girls', 'Foxes 14U'],
  ['Herons vs Lake Herons', 'Lake Herons'],
  ['Game vs Lake Herons', 'Lake Herons'],
  ['Herons - Foxes', 'Foxes'],
  ['Foxes – Herons 14U', 'Foxes'],
  ['Herons - Foxes at Memorial Field', 'Foxes'],
  ['Herons - at Foxes', 'Foxes'],
  ['Holiday Classic: Herons vs Foxes', 'Foxes'],
  ['Foxes (Home) vs Herons', 'Foxes'],
  ['vs Foxes 5:30pm', 'Foxes'],
  ['vs 가람 연습경기', '가람'],
  ['Game @ Memorial Field', ''],
  ['Herons vs Central Gym', 'Central Gym'],
  ['Herons - Game', ''],
])('"%s" is a game against "%s"', (summary, opponent) => {
  expect(classifySummary(summary)).toMatchObject({ type: 'game', opponent });
});

test('another squad of our club can be the opponent', () => {
  const ourNames = ['Herons 14U Blue', 'Herons'];
  expect(classifySummary('Herons 14U White vs Herons 14U Blue', { ourNames }).opponent).toBe(
    'Herons 14U White',
  );
});

test.each([
  ['Herons - Practice', 'training'],
  ['Practice - Herons', 'training'],
  ['Herons - Team party', null],
  ['Herons - Car wash', null],
  ['Herons - Parent Night', null],
  ['Herons - Field 3', null],
  ['Herons - 14U Blue', null],
  ['Watch Party: Owls vs Foxes', null],
  ['Herons vs BYE', null],
  ['Tournament fee due', null],
  ['대회 접수 마감', null],
  ['Practice indoors due to rain', 'training'],
  ['3 v 3 practice', 'training'],
  ['Owls - Foxes', null],
  ['Bowling at Herons Clubhouse', null],
])('"%s" is not a game', (summary, type) => {
  expect(classifySummary(summary).type).toBe(type);
});

test("a team with several opponents is the calendar's own, even if one has our name", () => {
  expect(findRecurringSide(['Otters vs Herons', 'Foxes at Otters'], 'Herons')).toBe('Otters');
});

test('a training at several venues is not taken for our team', () => {
  expect(findRecurringSide(['Practice at Field 1', 'Practice at Field 2'], 'Herons')).toBe('');
});
