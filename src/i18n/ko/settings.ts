import * as english from '../en/settings';
import type { Translation } from '../types';

export const settingsStrings: Translation<typeof english.settingsStrings> = {
  settings: {
    title: '설정',
    general: '일반',
    language: '언어',
    defaultMode: '기본 모드',
    theme: '테마',
    themes: { system: '시스템', light: '라이트', dark: '다크' },
    data: '데이터',
    privacy: '모든 데이터는 이 기기에만 있습니다',
    deleteAll: '모든 데이터 삭제',
    deleteAllMessage:
      '이 기기의 모든 팀, 선수, 라인업, 전술판, 경기가 삭제되며 되돌릴 수 없습니다. 구매 내역만 남습니다.',
    typeToConfirm: '확인하려면 ‘삭제’라고 입력하세요',
    version: '스틱사이드 {{version}}',
  },
  purchases: {
    title: '구매',
    products: {
      remove_ads: { name: '광고 제거', description: '한 번만 결제합니다' },
      premium: { name: '프리미엄', description: '전술판과 커스텀 포메이션 무제한' },
    },
    owned: '구매함',
    restore: '구매 복원',
    restored: '구매를 복원했습니다',
    nothingToRestore: '복원할 구매가 없습니다',
    results: {
      purchased: '구매했습니다. 감사합니다!',
      cancelled: '구매를 취소했습니다',
      failed: '처리하지 못했습니다. 나중에 다시 시도해 주세요.',
      unavailable: '지금은 스토어에 연결할 수 없습니다',
    },
    limitReached: {
      boards: '무료 전술판 {{limit}}개를 모두 썼습니다',
      formations: '무료 포메이션 {{limit}}개를 모두 썼습니다',
    },
    limitWithPremium:
      '작업한 내용은 그대로 있습니다. 프리미엄으로 전술판과 커스텀 포메이션을 무제한 저장하거나, 저장한 항목에 덮어쓸 수 있습니다.',
    limitWithoutPremium: '작업한 내용은 그대로 있습니다. 저장하려면 기존 항목에 덮어써 주세요.',
    getPremium: '프리미엄 구매',
    replaceSaved: '덮어쓸 항목',
    replaceNamed: '‘{{name}}’에 덮어쓸까요?',
    replaceMessage: '기존 항목을 삭제하고 새 작업을 저장합니다.',
  },
};
