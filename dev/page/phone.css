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
