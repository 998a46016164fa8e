/*
 * Hides covered screens and keeps their layout. Left to React Navigation, a covered tab is still painted and takes
 * the keyboard's focus, and the stack's `display: none` makes every list lay itself out twice more.
 */
@supports (content-visibility: hidden) {
  #stack > * > [aria-hidden='true'],
  #tabs > * > * > * > [aria-hidden='true'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
