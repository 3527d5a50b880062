import * as english from '../en/stats';
import type { Translation } from '../types';

export const statsStrings: Translation<typeof english.statsStrings> = {
  stats: {
    emptyTitle: '아직 경기 결과가 없습니다',
    emptyMessage: '첫 경기를 마치면 시즌 통계가 나타납니다.',
    scheduleGame: '경기 일정 잡기',
    record: '전적',
    winRate: '승률',
    winsDrawsLosses: '승-무-패',
    form: '최근 5경기',
    goals: '득실',
    goalsFor: '득점',
    goalsAgainst: '실점',
    difference: '득실차',
    earlierGames: '이전 경기',
    laterGames: '다음 경기',
    leaders: '개인 순위',
    fullTable: '전체 기록표',
    playerStats: '선수 기록',
    seasonTotals: '시즌 기록',
    goalsPerGame: '경기당 골',
    gameRatings: '경기별 평점',
    average: '평균 {{average}}',
    noRatings: '경기 후 평점을 매기면 흐름이 보입니다.',
  },
};
