/* A phone gives no touch or focus to the children of a hidden sheet. */
[role='dialog'][aria-hidden='true'] {
  visibility: hidden;
}

/* The counterpart of lineBreakStrategyIOS="hangul-word". */
:lang(ko) {
  word-break: keep-all;
}
