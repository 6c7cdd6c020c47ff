html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* On a phone, a covered screen keeps its layout. Without one, a list's rows measure nothing, so it
   draws them all and reads page after page. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
