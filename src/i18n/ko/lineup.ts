import * as english from '../en/lineup';
import type { Translation } from '../types';

export const lineupStrings: Translation<typeof english.lineupStrings> = {
  lineup: {
    auto: '자동',
    custom: '커스텀',
    export: '내보내기',
    exportTitle: '라인업 내보내기',
    startingLineup: '선발 라인업',
    formations: '포메이션',
    groups: { attack: '공격', midfield: '미드필드', defense: '수비', balanced: '균형' },
    bench: '벤치',
    toBench: '벤치로',
    benchEmpty: '모두 필드에 있습니다. 여기로 끌면 벤치로 갑니다.',
    noPlayers: '먼저 선수를 추가해 주세요.',
    addPlayers: '선수 추가',
    emptySlot: '빈 자리',
    outOfPosition: '다른 포지션',
    unfilled_other: '빈 자리 {{count}}개',
    replaced: '라인업을 자동으로 다시 짰습니다',
    saveTitle: '라인업 저장',
    savedLineups: '저장한 라인업',
    noSavedLineups: '라인업을 저장하면 경기 날 다시 쓸 수 있습니다.',
    opened: '불러옴: {{name}}',
  },
  builder: {
    title: '포메이션 만들기',
    hint: '마커를 끌어 옮기고, 눌러서 역할을 정하세요.',
    role: '선택한 자리의 역할',
    group: '분류',
    nameAndSave: '이름 짓고 저장',
    saveTitle: '포메이션 저장',
    yours: '내 포메이션',
    deleteMessage: '이 포메이션을 쓰는 라인업은 계속 열 수 있습니다.',
  },
};
