const ENGLISH_WORD = '\\b(cancell?ed|postponed|rained out)\\b';
/** "연기" (postponed) counts only at the end of a phrase: "연기된 경기" is the make-up game. */
const KOREAN_WORD = '(우천(으로)? ?)?(취소|연기(?=됨? ?($|[^ 가-힣])))';
/** "시" alone is no condition: it also ends an hour ("5시") and a city ("수원시"). */
const KOREAN_CONDITION =
  '((우천|강[우설풍]|폭[우설염]|한파|악천후|(기상 ?)?악화|(인원 ?)?(미달|부족)|발령|나쁨) ?시' +
  '|([비눈]가? ?)?(오면|내리면|올 ?[때시])|(나쁘|심하|되|이)면|경우|따라)(에는|에|엔)?';

/** Phrases that mention a cancellation without announcing one. */
const REMARK_SOURCE = [
  `${ENGLISH_WORD} (only )?(if|unless|when|in (case|the event|(heavy )?rain|(bad|wet) weather))\\b[\\w ]*`,
  `\\b(if|unless|in case of)\\b(?! (needed|necessary))[\\w ']*[,:]? ${ENGLISH_WORD}`,
  `\\b(not|never|possibly|(may|might|could|can) (be|get)) ${ENGLISH_WORD}`,
  `\\bmake-?up (game )?(for|of) [\\w /]*${ENGLISH_WORD}`,
  `${KOREAN_CONDITION}[,:]? ?([가-힣]+ )?${KOREAN_WORD}`,
  `${KOREAN_WORD} ?(가능|여부|될 ?수|되면|될 ?경우|시(?!합)|없음|아님|안 ?[됨함])`,
].join('|');
const ANNOUNCEMENT_SOURCE = `(${ENGLISH_WORD}( (due to|because of) [\\w ]+)?|${KOREAN_WORD}됨?)!*`;

const REMARK_PATTERN = new RegExp(REMARK_SOURCE, 'gi');
const ANNOUNCEMENT_PATTERN = new RegExp(ANNOUNCEMENT_SOURCE, 'i');
/** Group 1 is set for a remark, and empty for an announcement. */
const MENTION_PATTERN = new RegExp(`(${REMARK_SOURCE})|${ANNOUNCEMENT_SOURCE}`, 'gi');

/** Removes phrases such as "cancelled if rain", "not cancelled" and "우천 시 취소". */
export function removeCancellationRemarks(title: string): string {
  return title.replace(REMARK_PATTERN, '');
}

export function isCancelledTitle(title: string): boolean {
  return ANNOUNCEMENT_PATTERN.test(removeCancellationRemarks(title));
}

/** Removes the announcement of a cancellation, and the punctuation that it leaves behind. */
export function removeCancellation(title: string): string {
  if (!isCancelledTitle(title)) return title;
  return title
    .replace(MENTION_PATTERN, '$1')
    .replace(/([[(])[\s,:–—-]+|[\s,:–—-]+([\])])/g, '$1$2')
    .replace(/\(\)|\[\]|\*[\s*]*\*/g, '');
}
