/* Takes a closed sheet out of the tab order and keeps its layout, as a phone does. */
[role='dialog'][aria-hidden='true'] {
  content-visibility: hidden;
}

/* The counterpart of lineBreakStrategyIOS="hangul-word". */
:lang(ko) {
  word-break: keep-all;
}
