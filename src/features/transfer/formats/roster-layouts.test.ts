import { randomUUID } from 'node:crypto';

import { buildRosterPreview } from '@/lacrosse/roster-import';
import { matchViolation } from '@test/support/builders';

import { readRosterText } from './roster-file';

function listPlayers(text) {
  return buildRosterPreview(readRosterText(text), [], randomUUID)
    .filter(({ isSelected }) => isSelected)
    .map(({ player }) => player);
}

const listNames = (text) => listPlayers(text).map(({ name }) => name);
const describePlayers = (text) =>
  listPlayers(text).map(({ number, name, position }) => `${number} ${name} ${position}`);

describe('sections', () => {
  test.each([
    [
      'a later, richer header',
      'Attack\nNumber,Name\n7,Sam Lee\nDefense\nNumber,Name,Position\n9,Kit Moss,LSM',
    ],
    ['reordered columns', 'Number,Name,Position\n7,Sam Lee,A\nName,Number\nKit Moss,9'],
    ['other name columns', 'Number,Name,Position\n7,Sam Lee,A\nNumber,First,Last\n9,Kit,Moss'],
    ['a player above the only header', '7,Sam Lee,A\nNumber,Name,Position\n9,Kit Moss,M'],
    [
      'a player count above the header',
      'Players,2\nVenue,Bay Park\nName,Number,Pos\nSam Lee,7,A\nKit Moss,9,M',
    ],
    ['one-column headers', 'Attack\nName\n7 Sam Lee\nDefensive Middies\nName\n9 Kit Moss'],
    ['a title above a "Players" heading', 'Bay Herons\nPlayers\n7 Sam Lee A\n9 Kit Moss'],
  ])('reads exactly the players of a file with %s', (_description, text) => {
    expect(describePlayers(text)).toEqual(['7 Sam Lee A', '9 Kit Moss M']);
  });

  test("header words in a player's row start no section", () => {
    expect(listNames('Name,Role,Paid,Position\nSam Lee,Player,No,Defense')).toEqual(['Sam Lee']);
  });
});

describe('players side by side', () => {
  test.each([
    ['a repeated header', 'No,Name,Pos,,No,Name,Pos\n7,Sam Lee,A,,9,Kit Moss,G\n8,Al Bo,A,,,,'],
    [
      'a heading above each block',
      'Attack,,Goalies,\n#,Name,#,Name\n7,Sam Lee,9,Kit Moss\n8,Al Bo,,',
    ],
    ['a column for each position', 'Attack,Goalie\n7 Sam Lee,9 Kit Moss\n8 Al Bo,'],
    ['a number column before each position', '#,Attack,#,Goalie\n7,Sam Lee,9,Kit Moss\n8,Al Bo,,'],
    ['positions in merged cells', 'Attack,,Goalie,\n7,Sam Lee,9,Kit Moss\n8,Al Bo,,'],
  ])('reads every player of a sheet with %s', (_description, text) => {
    expect(describePlayers(text)).toEqual(['7 Sam Lee A', '8 Al Bo A', '9 Kit Moss G']);
  });

  test("reads each sibling in a family's row", () => {
    const text = 'Name,Child 1 Name,Child 2 Name\nPat Lee,Sam Lee,Al Lee\nJo Moss,Kit Moss,';
    expect(listNames(text)).toEqual(['Sam Lee', 'Kit Moss', 'Al Lee']);
  });

  test.each([
    'First,Last,First,Last\nSam,Lee,Pat,Dunn',
    'Name,Number,Position,Name,Number\nSam Lee,7,A,Pat Dunn,202-555-0100',
  ])("the repeated columns of %j are the parent's", (text) => {
    expect(listNames(text)).toEqual(['Sam Lee']);
  });
});

describe('pasted lists', () => {
  test.each([
    ['Players:\nAttack: Sam Lee, Kit Moss', ['Sam Lee', 'Kit Moss']],
    ['Players: Sam, Kit', ['Sam', 'Kit']],
    ['Sam, Kit, Al, Jo, Bea', ['Sam', 'Kit', 'Al', 'Jo', 'Bea']],
    ['Sam, Kit, Al\nJo, Bea', ['Sam', 'Kit', 'Al', 'Jo', 'Bea']],
    ['Attack: Sam Lee, Kit', ['Sam Lee', 'Kit']],
    ['Sam Lee, Kit Moss', ['Sam Lee', 'Kit Moss']],
    ['Lee, Sam\nSon, Min', ['Sam Lee', 'Min Son']],
    ['Sam,Kit,Al', ['Sam', 'Kit', 'Al']],
    ['Sam Lee, Kit and Al Bo', ['Sam Lee', 'Kit', 'Al Bo']],
    ['Sam Lee; Kit Moss; Al Bo', ['Sam Lee', 'Kit Moss', 'Al Bo']],
    ['Lee, Sam; Moss, Kit', ['Sam Lee', 'Kit Moss']],
    ['김민준, 이서준, 허준, 박도윤', ['김민준', '이서준', '허준', '박도윤']],
    ['김민준 이서준 허준', ['김민준', '이서준', '허준']],
  ])('splits %j', (text, expected) => {
    expect(listNames(text)).toEqual(expected);
  });

  test.each([
    ['Lee, Sam, Jr.', 'Sam Lee Jr.'],
    ['Van Dyke, Mary Jo', 'Mary Jo Van Dyke'],
    ['Garcia Lopez, Ana', 'Ana Garcia Lopez'],
    ['김, 민준', '김민준'],
    ['7 Sam Lee, attack, Boston', 'Sam Lee'],
    ['Sam Lee, Injured', 'Sam Lee'],
    ['Sam Lee, new this year', 'Sam Lee'],
  ])('reads "%s" as one player', (text, expected) => {
    expect(listNames(text)).toEqual([expected]);
  });

  test.each(['7, Sam Lee, A, 9, Kit Moss, G', 'Sam Lee, 7, A, Kit Moss, 9, G'])(
    'keeps each number and position with its player in "%s"',
    (text) => {
      expect(describePlayers(text)).toEqual(['7 Sam Lee A', '9 Kit Moss G']);
    },
  );

  test.each(['7 Garcia Lopez, Ana, attack', 'Garcia Lopez, Ana (7) A', '#7 Garcia Lopez, Ana A'])(
    'keeps the number and position of a two-word family name in "%s"',
    (text) => {
      expect(describePlayers(text)).toEqual(['7 Ana Garcia Lopez A']);
    },
  );

  test('a "Last, First" list can have two words on each side of the comma', () => {
    expect(listNames('Lee, Sam\nGarcia Lopez, Ana Maria')).toEqual([
      'Sam Lee',
      'Ana Maria Garcia Lopez',
    ]);
  });

  test('a word after each full name is not a given name', () => {
    expect(listNames('7 Sam Lee, Boston\n9 Kit Moss, Denver')).toEqual(['Sam Lee', 'Kit Moss']);
  });

  test.each([
    ['Sam Lee- attack #7', '7 Sam Lee A'],
    ['Sam Lee-Moss-7-A', '7 Sam Lee-Moss A'],
    ['Sam Lee No. 7 A', '7 Sam Lee A'],
    ['7 Sam, captain, A', '7 Sam A'],
    ['김민준/7/공격', '7 김민준 A'],
    ['김민준 중2 7번 공격', '7 김민준 A'],
    ['김민준7 공격', '7 김민준 A'],
    ['Name,Position\nSam Lee #7,A', '7 Sam Lee A'],
    ['Name,Position\n7 Sam Lee,A', '7 Sam Lee A'],
  ])('separates the name from the other fields of %j', (text, expected) => {
    expect(describePlayers(text)).toEqual([expected]);
  });

  test('refuses 1,001 players on one line', () => {
    expect(() => readRosterText('Sam Lee, '.repeat(1001))).toThrow(matchViolation('tooManyRows'));
  });
});

describe('a list from a group chat', () => {
  test.each([
    '[김코치] [오후 3:12]',
    '2027. 1. 5. 오후 3:12, 김철수 :',
    '2027년 1월 5일 오후 3:12, 김철수 :',
    '[1/5/27, 3:12:10 PM] Pat Dunn:',
    '1/5/27, 3:12 PM - Pat Dunn:',
  ])('drops the sender and time "%s"', (prefix) => {
    const text = `${prefix} Sam Lee #7 attack\n${prefix} 9 Kit Moss goalie`;
    expect(describePlayers(text)).toEqual(['7 Sam Lee A', '9 Kit Moss G']);
  });

  test('drops emoji and mention signs', () => {
    expect(listNames('🥍 Sam Lee ✅\n2. @Kit Moss')).toEqual(['Sam Lee', 'Kit Moss']);
  });

  test.each(['Thanks!', 'Hi all! Here is Saturday', '감사합니다.', '안녕하세요~'])(
    'the message "%s" starts unticked',
    (message) => {
      expect(listNames(`Sam Lee\n${message}`)).toEqual(['Sam Lee']);
    },
  );
});

describe.each([
  ['이서준(2012년 3월 3일)', '이서준'],
  ['이서준 2012. 3. 3.', '이서준'],
  ['김민준(010-1234-5678)', '김민준'],
  ['김민준 +82 10-1234-5678', '김민준'],
  ['김민준(min@example.com)', '김민준'],
  ['Al Bo (Mar 3, 2012)', 'Al Bo'],
  ['Al Bo - DOB: 3-Mar-12', 'Al Bo'],
  ['Al Bo (mom (202) 555-0100)', 'Al Bo'],
  ['Al Bo (team captain)', 'Al Bo'],
  ['Al Bo - Captain', 'Al Bo'],
  ['May Lee', 'May Lee'],
])('the name "%s"', (text, name) => {
  test(`is stored as "${name}" from a table`, () => {
    expect(listNames(`Number,Name\n7,"${text}"`)).toEqual([name]);
  });

  test(`is stored as "${name}" from a typed line`, () => {
    expect(listPlayers(`7 ${text}`)).toMatchObject([{ name, number: 7 }]);
  });
});

describe('registration exports', () => {
  test.each([
    'First Name,Last Name,Player First Name,Player Last Name\nPat,Dunn,Sam,Lee',
    'First Name,Last Name,Child Name\nPat,Dunn,Sam Lee',
    "Name,Role,Child's First Name,Child's Last Name\nPat Dunn,Parent,Sam,Lee",
    'Name (Parent),First Name (Player),Last Name (Player)\nPat Dunn,Sam,Lee',
    "Name,Daughter's Name\nPat Dunn,Sam Lee",
    "Name,Player's First & Last Name\nPat Dunn,Sam Lee",
    'First Name,Last Name,Child\nPat,Dunn,Sam Lee',
    'Participant,First Name,Last Name\n"Lee, Sam",Pat,Dunn',
    'Name,Role,Athlete\nPat Dunn,Parent,Sam Lee',
  ])('reads the child from %j', (text) => {
    expect(listNames(text)).toEqual(['Sam Lee']);
  });

  test.each([
    ['Yes', 'No'],
    ['P1041', 'P1042'],
    ['Full season', 'Full season'],
    ['', ''],
  ])('a "Player" column of "%s" and "%s" is not the name', (first, second) => {
    const text = `First Name,Last Name,Player\nSam,Lee,${first}\nKit,Moss,${second}`;
    expect(listNames(text)).toEqual(['Sam Lee', 'Kit Moss']);
  });

  test.each(['Parent', 'Guardian', '학부모'])('a row with the role %s starts unticked', (role) => {
    expect(listNames(`Name,Role\nSam Parent,Player\nPat Dunn,${role}`)).toEqual(['Sam Parent']);
  });

  test.each(['Pat Dunn (parent)', 'Parents: Pat, Mo', 'Parents\nPat Dunn'])(
    'the parents in %j start unticked',
    (text) => {
      expect(listNames(`7 Sam Lee\n${text}`)).toEqual(['Sam Lee']);
    },
  );
});

test.each([
  '순번,이 름,등번호',
  '순번,성 명,배 번',
  '성명(영문),성명(한글),등번호',
  "Your name,What is your child's name?,What number does your child prefer?",
  '이름,아이 이름을 적어 주세요.,희망 번호',
  '1. 학년,2. 학생 이름,3. 등번호',
  'Jersey (size),Name (as on passport),Number (0-99)',
])('maps the header "%s"', (header) => {
  expect(listPlayers(`${header}\n10,김민준,7`)).toMatchObject([{ name: '김민준', number: 7 }]);
});
