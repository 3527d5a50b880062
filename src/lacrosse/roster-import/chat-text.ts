import { removeEmoji } from '@/lib/text';

const TIME = '\\d{1,2}:\\d\\d';
const DATE = '\\d{1,4}[./년-] ?\\d{1,2}[./월-] ?\\d{1,4}[.일]?';
const BRACKETED_TIME = `\\[[^\\]]{0,30}${TIME}[^\\]]{0,20}\\]`;
const SENDER = '[^:]{1,40}:';

const MESSAGE_PREFIX_PATTERN = new RegExp(
  [
    // KakaoTalk on a computer: "[김철수] [오후 3:12]"
    `^\\[[^\\]]{1,40}\\] ${BRACKETED_TIME}`,
    // Copied from WhatsApp: "[1/5/27, 3:12 PM] Pat Dunn:"
    `^${BRACKETED_TIME} ${SENDER}`,
    // Exported on a phone: "1/5/27, 3:12 PM - Pat Dunn:" and "2027. 1. 5. 오후 3:12, 김철수 :"
    `^${DATE},? (오[전후] )?${TIME}( ?[ap]m)?( -|,) ${SENDER}`,
  ].join('|'),
  'i',
);
const MENTION_SIGN_PATTERN = /(^| )@(?=\p{L})/gu;

/** Removes what a group chat adds to a line: the sender and time, emoji and the "@" of a mention. */
export function removeChatMarkup(line: string): string {
  return removeEmoji(line.replace(MESSAGE_PREFIX_PATTERN, ''))
    .replace(MENTION_SIGN_PATTERN, '$1')
    .trim();
}
