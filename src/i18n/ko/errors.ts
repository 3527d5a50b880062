import * as english from '../en/errors';
import type { Translation } from '../types';

export const errorsStrings: Translation<typeof english.errorsStrings> = {
  errors: {
    nameRequired: '이름을 입력해 주세요.',
    nameTooLong: '40자 이내로 입력해 주세요.',
    textTooLong: '내용이 너무 깁니다. {{limit}}자 이내로 입력해 주세요.',
    numberOutOfRange: '0~99 사이의 번호를 입력해 주세요.',
    numberTaken: '다른 선수가 쓰고 있는 등번호입니다.',
    rosterFull: '등번호 100개를 모두 쓰고 있습니다.',
    attributeOutOfRange: '1~99 사이의 값을 입력해 주세요.',
    mensSplit: '남자부는 A 3명, M 3명, D 3명, G 1명이어야 합니다.',
    oneGoalie: '골리는 한 명이어야 합니다.',
    noGoalie: '이 경기 방식에는 골리가 없습니다.',
    freeLimit: '무료 저장 한도에 도달했습니다.',
    boardFull: '전술판에는 최대 {{limit}}개까지 놓을 수 있습니다.',
    repeatEmpty: '두 날짜 사이에 선택한 요일이 없습니다.',
    repeatTooLong: '일정이 {{limit}}개를 넘습니다. 종료일을 앞당겨 주세요.',
    modeLocked: '이 경기를 치른 모드로 바꿔야 수정할 수 있습니다.',
    liveGameExists: '진행 중인 경기가 있습니다. 먼저 종료해 주세요.',
    assistByScorer: '득점한 선수는 그 골의 어시스트를 받을 수 없습니다.',
    assistWithoutGoal: '어시스트를 붙일 골이 없습니다.',
    assistWithoutPlayer: '어시스트한 선수를 선택해 주세요.',
    recordNotFound: '항목을 찾을 수 없습니다',
    fileUnreadable:
      '파일을 읽지 못했습니다. 명단이라면 ‘CSV UTF-8’로 저장하거나 내용을 붙여넣어 주세요.',
    fileEmpty: '빈 파일입니다.',
    fileTooLarge: '파일 내용이 한도({{limit}}MB)를 넘습니다.',
    notRoster: '명단 파일이 아닙니다. CSV, TSV, 텍스트 또는 .xlsx 파일을 선택해 주세요.',
    legacySpreadsheet:
      '예전 형식이거나 암호가 걸린 문서입니다. 암호 없이 .xlsx 또는 ‘CSV UTF-8’로 저장해 주세요.',
    damagedSpreadsheet: '스프레드시트가 손상되었거나 일부만 있습니다. 다시 내려받아 주세요.',
    unclosedQuote:
      '{{value}}번째 줄의 따옴표가 닫히지 않았습니다. 파일이 중간에 잘렸을 수 있습니다.',
    tooManyRows: '명단이 {{limit}}행을 넘습니다.',
    noPlayersFound: '선수를 찾지 못했습니다.',
    notCalendar: '캘린더 파일이 아닙니다. .ics 파일을 선택해 주세요.',
    truncatedCalendar: '캘린더가 중간에 잘렸습니다. 다시 내려받아 주세요.',
    damagedCalendar: '캘린더가 손상되었습니다. 읽을 수 없는 줄이나 날짜가 있습니다.',
    unknownTimeZone:
      '알 수 없는 시간대({{value}})가 있습니다. 캘린더 앱에 추가한 뒤 거기서 다시 내보내 주세요.',
    unsupportedRepeat: '지원하지 않는 반복 규칙이 있습니다: {{value}}',
    tooManyOccurrences: '캘린더의 일정이 {{limit}}개를 넘습니다.',
    noEventsFound: '캘린더에 일정이 없습니다.',
    notBackup: '스틱사이드 백업 파일이 아닙니다. 바뀐 내용은 없습니다.',
    truncatedBackup: '백업 파일이 중간에 잘렸거나 손상되었습니다. 바뀐 내용은 없습니다.',
    damagedBackup: '백업에 손상된 기록이 있습니다. 바뀐 내용은 없습니다.',
    newerBackup: '더 새로운 버전에서 만든 백업입니다. 앱을 업데이트한 뒤 다시 시도해 주세요.',
  },
  failures: {
    render: { title: '화면에 문제가 생겼습니다', message: '저장한 내용은 기기에 그대로 있습니다.' },
    database: {
      title: '데이터를 열지 못했습니다',
      message: '삭제된 것은 없습니다. 기기의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
    },
    newerDatabase: {
      title: '업데이트가 필요합니다',
      message:
        '더 새로운 버전에서 저장한 데이터입니다. 데이터는 그대로 있으며 업데이트하면 열립니다.',
    },
  },
};
